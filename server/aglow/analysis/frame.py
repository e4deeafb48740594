"""A rotated square of the photo, and the mapping between its crop and the photo."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array

SUPERSAMPLING = 2


def create_rotation(angle: float) -> Array:
    return np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])


@dataclass(frozen=True)
class Frame:
    """Lengths are photo pixels; roll is clockwise radians."""

    centre: Array
    size: float
    roll: float

    def scale(self, factor: float) -> "Frame":
        return Frame(self.centre, self.size * factor, self.roll)

    def get_crop_to_photo_matrix(self, crop_size: int) -> Array:
        linear = create_rotation(self.roll) * self.size / crop_size
        return np.column_stack([linear, self.centre - linear @ np.full(2, (crop_size - 1) / 2)])

    def crop_image(self, image: Array, crop_size: int) -> Array:
        """Return the upright square, supersampled so that fine detail does not alias."""
        sampled_size = crop_size * SUPERSAMPLING
        sampled = cv2.warpAffine(
            image,
            self.get_crop_to_photo_matrix(sampled_size),
            (sampled_size, sampled_size),
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
            borderMode=cv2.BORDER_REPLICATE,
        )
        return cv2.resize(sampled, (crop_size, crop_size), interpolation=cv2.INTER_AREA)

    def map_to_photo(self, crop_points: Array, crop_size: int) -> Array:
        matrix = self.get_crop_to_photo_matrix(crop_size)
        return np.asarray(crop_points @ matrix[:, :2].T + matrix[:, 2])

    def map_to_crop(self, photo_points: Array, crop_size: int) -> Array:
        matrix = cv2.invertAffineTransform(self.get_crop_to_photo_matrix(crop_size))
        return np.asarray(photo_points @ matrix[:, :2].T + matrix[:, 2])


def create_photo_frame(image: Array) -> Frame:
    height, width = image.shape[:2]
    return Frame(np.array([width - 1, height - 1]) / 2, max(width, height), 0.0)
