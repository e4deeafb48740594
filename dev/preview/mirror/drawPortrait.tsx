import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../../src/components/illustrations/canvas';
import type { Expression } from '../../../src/components/illustrations/expression';
import { Portrait, type PortraitPresetName } from '../../../src/components/illustrations/Portrait';

const SCALE = 2;

/** Resolves to a picture of the drawn portrait, which a fake camera can show. */
export async function drawPortrait(
  preset: PortraitPresetName,
  expression: Expression,
): Promise<HTMLImageElement> {
  const container = document.createElement('div');
  const root = createRoot(container);
  flushSync(() => root.render(<Portrait preset={preset} expression={expression} />));
  const svg = container.querySelector('svg') as SVGSVGElement;
  svg.setAttribute('width', String(SCALE * CANVAS_WIDTH));
  svg.setAttribute('height', String(SCALE * CANVAS_HEIGHT));
  const markup = new XMLSerializer().serializeToString(svg);
  root.unmount();

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  return image;
}
