/** Hair or a head covering, as SVG paths on the portrait's canvas, in drawing order. */
export interface HairDrawing {
  /** Behind the neck. */
  back?: string;
  /** Behind the face and in front of the neck. */
  crown?: string;
  /** Clipped hair, which thins out towards its lower edge. */
  faded?: string;
  /** In front of the face. */
  front: string;
  /** Filled with the highlight colour: a band, or a fold of fabric. */
  accent?: string;
  /** The centre lines of braids, twists or locs. */
  braids?: { path: string; width: number };
  /** Highlight strokes. */
  strands?: string;
  /** The paths describe the left half, and are reflected onto the right. */
  isMirrored?: boolean;
  coversEars?: boolean;
  coversNeck?: boolean;
}
