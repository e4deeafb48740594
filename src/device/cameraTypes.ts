/** What the scan camera and the yoga mirror report, whichever detector runs. */
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraFace {
  /** A fraction of the upright frame's width. */
  width: number;
  /** In the unit of `width`. Only differences mean anything: the axes depend on the platform. */
  centre: { x: number; y: number };
  yawDegrees: number;
  pitchDegrees: number;
  rollDegrees: number;
  smileProbability: number | null;
  /** The luma of each cheek, 0 to 1. */
  cheekLevels: [number, number] | null;
}

/** What the face detector saw in one camera frame. */
export interface CameraReading {
  faceCount: number;
  largestFace: CameraFace | null;
  /** The luma, 0 to 1, of the frame's bright parts, so that skin tone does not lower it. */
  sceneBrightness: number;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary photo. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  onReading(reading: CameraReading): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

/** In pixels of the upright, mirrored frame. */
export interface FacePoint {
  x: number;
  y: number;
}

/** In either order. */
export type PointPair = readonly [FacePoint, FacePoint];

export interface FaceReading {
  /** The midpoint of each eye's corners. */
  eyes: PointPair;
  /** The middle of each brow's upper edge. */
  brows: PointPair;
  /** The outer ends of the nose's lower edge. */
  nostrils: PointPair;
  mouthCorners: PointPair;
  /** The middle of each lip's inner edge. */
  innerLips: PointPair;
  /** The face's outline at the height of the mouth. */
  cheeks: PointPair;
  chin: FacePoint;
  /** Falls towards 0 as the eyes close. Its scale is the detector's own. */
  eyeOpenness: number;
  /** Null from a detector that does not classify smiles. */
  smileProbability: number | null;
  yawDegrees: number;
  /** Positive when the chin lifts. */
  pitchDegrees: number;
}

/** What the detector saw in one frame of the mirror. */
export interface MirrorReading {
  face: FaceReading | null;
  sceneBrightness: CameraReading['sceneBrightness'];
  frameSize: { width: number; height: number };
}

/** The camera runs while the view is mounted, and its picture covers the view. */
export interface MirrorViewProps {
  onReading(reading: MirrorReading): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}
