/** SVG path data on a 48 x 48 canvas. */
interface ProductDrawing {
  color: string;
  cap: string;
  body: string;
  detail: string;
}

function createBox(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}h${innerWidth}${corner} ${radius} ${radius}`,
    `v${innerHeight}${corner} ${-radius} ${radius}`,
    `h${-innerWidth}${corner} ${-radius} ${-radius}`,
    `v${-innerHeight}${corner} ${radius} ${-radius}Z`,
  ].join('');
}

function createCircle(x: number, y: number, radius: number): string {
  return createBox(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}

const DROPPER_CAP = createBox(21.5, 6, 5, 11, 2.5) + createBox(19.5, 15, 9, 6, 1.2);
const WIDE_TUBE = {
  cap: createBox(19, 34, 10, 8, 1.5),
  body: 'M14.5 7h19a1 1 0 0 1 1 1.2L30 35H18L13.5 8.2A1 1 0 0 1 14.5 7Z',
};

export const PRODUCT_DRAWINGS = {
  cleanser: {
    color: '#7FD6CB',
    cap: 'M17 7h10a1 1 0 0 1 1 1v3h-2v4h2v4h-8v-4h2v-4h-7V9a2 2 0 0 1 2-2Z',
    body: createBox(16, 18, 16, 24, 4.5),
    detail: createBox(19.5, 26, 9, 9, 1.5),
  },
  shaving: {
    color: '#8FB4E8',
    cap: createBox(13, 8, 22, 9, 2.5),
    body: 'M18 17h12l-3.5 6v16.5a2.5 2.5 0 0 1-5 0V23Z' + createBox(16, 11.5, 16, 2, 1),
    detail: createBox(23.2, 27, 1.6, 11, 0.8),
  },
  mask: {
    color: '#9ED69A',
    cap: createBox(12, 8, 24, 6, 1.5),
    body: 'M12 13h24v24a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3Z',
    detail: 'M24 18c5 0 7 3 7 7 0 6-4 10-7 10s-7-4-7-10c0-4 2-7 7-7Z',
  },
  toner: {
    color: '#8ED0F0',
    cap: createBox(20, 6, 8, 9, 1.5),
    body: createBox(17, 14, 14, 28, 4),
    detail: 'M24 22c2.5 3.5 3.8 5.3 3.8 7.2a3.8 3.8 0 0 1-7.6 0c0-1.9 1.3-3.7 3.8-7.2Z',
  },
  exfoliant: {
    color: '#F28FB1',
    cap: createBox(19, 8, 10, 9, 1.5),
    body: createBox(15, 16, 18, 25, 5),
    detail: createCircle(21, 25, 2) + createCircle(27, 28, 2.6) + createCircle(22, 33, 1.6),
  },
  serum: {
    color: '#FFA474',
    cap: DROPPER_CAP,
    body: createBox(16.5, 20, 15, 22, 5),
    detail: createBox(20, 27, 8, 8, 1.5),
  },
  treatment: {
    color: '#FF8F8F',
    cap: 'M20.5 32h7v4l-2 6h-3l-2-6Z',
    body: 'M17 7h14l-2.5 26h-9Z',
    detail: createBox(21.5, 14, 5, 12, 2.5),
  },
  prescription: {
    ...WIDE_TUBE,
    color: '#6FA8F5',
    detail: 'M22.3 14h3.4v3.8h3.8v3.4h-3.8V25h-3.4v-3.8h-3.8v-3.4h3.8Z',
  },
  eye_cream: {
    color: '#C9B3F5',
    cap: createBox(14, 16, 20, 7, 2),
    body: createBox(15, 23, 18, 12, 4),
    detail: 'M19 29q5-5 10 0q-5 5-10 0Z',
  },
  moisturiser: {
    color: '#B79CFF',
    cap: createBox(9.5, 13, 29, 9, 2.5),
    body: createBox(11, 22, 26, 16, 5),
    detail: createBox(18, 27, 12, 5.5, 1.5),
  },
  oil: {
    color: '#E8B85C',
    cap: DROPPER_CAP,
    body: createCircle(24, 31, 11),
    detail: createCircle(24, 31, 4.5),
  },
  sunscreen: { ...WIDE_TUBE, color: '#FFC94D', detail: createCircle(24, 19, 4.5) },
  lip_balm: {
    color: '#FF8FB5',
    cap: 'M20 21v-8c0-2 6-6 8-5v13Z',
    body: createBox(18, 20, 12, 21, 2.5),
    detail: createBox(18, 33, 12, 2, 0),
  },
  other: {
    color: '#B8C2CC',
    cap: createBox(20, 9, 8, 8, 1.5),
    body: createBox(14, 16, 20, 24, 6),
    detail: createBox(18.5, 24, 11, 8, 1.5),
  },
} satisfies Record<string, ProductDrawing>;

export type ProductDrawingName = keyof typeof PRODUCT_DRAWINGS;
