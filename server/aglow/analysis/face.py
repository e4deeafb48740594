"""A located face: its pose, and an upright crop at a fixed number of pixels per millimetre."""

from dataclasses import dataclass

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.canonical_face import CanonicalFace
from aglow.analysis.frame import Frame

# Millimetres are those of the canonical face, since a photo has no absolute scale.
PIXELS_PER_MM = 2
CROP_SIZE = 200 * PIXELS_PER_MM
SIDE_TRIM = 20 * PIXELS_PER_MM  # a face is narrower than it is long
CROP_OFFSET = np.array([SIDE_TRIM, 0])
SUBPIXEL_BITS = 3


@dataclass(frozen=True)
class Face:
    presence_logit: float  # the confidence of the mesh that this is a face
    photo_size: Array  # width and height in pixels
    photo_points: Array  # 468 x 2 photo pixels
    photo_pixels_per_mm: float
    frontal_points: Array  # 468 x 3 millimetres, rotated to face the camera
    yaw_degrees: float
    pitch_degrees: float  # positive when the head tilts down
    crop_frame: Frame
    crop: Array  # RGB float32
    luma: Array  # of the crop
    crop_points: Array  # 468 x 2 crop pixels
    mirror_indices: Array

    def map_to_photo(self, crop_points: Array) -> Array:
        return self.crop_frame.map_to_photo(crop_points + CROP_OFFSET, CROP_SIZE)

    def crop_patch(self, indices: list[int], size: tuple[int, int]) -> Array:
        """Return size (width, height) pixels of luma around the mean of the landmarks."""
        return cv2.getRectSubPix(self.luma, size, tuple(self.crop_points[indices].mean(axis=0)))

    def create_mask(self, *outlines: list[int]) -> Array:
        """Return the share of each crop pixel that lies inside one of the landmark outlines."""
        mask = np.zeros(self.luma.shape, np.uint8)
        for outline in outlines:
            corners = np.rint(self.crop_points[outline] * 2**SUBPIXEL_BITS).astype(np.int32)
            cv2.fillPoly(mask, [corners], (255,), cv2.LINE_AA, SUBPIXEL_BITS)
        return mask.astype(np.float32) / 255


def align_face(
    image: Array, points: Array, presence_logit: float, frame: Frame, canonical: CanonicalFace
) -> Face:
    """Fit the 468 x 3 landmarks to the canonical face, and crop around the frame's centre."""
    centred = points - points.mean(axis=0)
    reference = canonical.points - canonical.points.mean(axis=0)
    left_vectors, _, right_vectors = np.linalg.svd(centred.T @ reference)
    rotation = left_vectors @ right_vectors
    pixels_per_mm = float(np.linalg.norm(centred) / np.linalg.norm(reference))
    crop_frame = Frame(frame.centre, CROP_SIZE / PIXELS_PER_MM * pixels_per_mm, frame.roll)
    crop = crop_frame.crop_image(image, CROP_SIZE)[:, SIDE_TRIM:-SIDE_TRIM].astype(np.float32)
    view_x, view_y, view_z = rotation[2]
    return Face(
        presence_logit=presence_logit,
        photo_size=np.array(image.shape[1::-1]),
        photo_points=points[:, :2],
        photo_pixels_per_mm=pixels_per_mm,
        frontal_points=centred @ rotation / pixels_per_mm,
        yaw_degrees=float(np.degrees(np.arctan2(-view_x, view_z))),
        pitch_degrees=float(np.degrees(np.arcsin(view_y))),
        crop_frame=crop_frame,
        crop=crop,
        luma=cv2.cvtColor(crop, cv2.COLOR_RGB2GRAY),
        crop_points=crop_frame.map_to_crop(points[:, :2], CROP_SIZE) - CROP_OFFSET,
        mirror_indices=canonical.mirror_indices,
    )
