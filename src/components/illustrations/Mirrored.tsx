import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import { MIRROR_TRANSFORM } from './canvas';

/** Draws `children`, given for the left half of the canvas, on both halves. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform={MIRROR_TRANSFORM}>{children}</G>
    </>
  );
}
