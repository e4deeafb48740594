/** Clipped sides, from the crown down to the ears. Both halves, so not for a mirrored drawing. */
export const FADED_SIDES =
  'M79 184C74 150 76 118 92 100H208C224 118 226 150 221 184L215 182C214 164 211 152 204 143L201 120H99L96 143C89 152 86 164 85 182Z';
