import LIMITS from '../config/shelfLimits.generated.json';
import type { Product, ProductChange, ProductFields } from '../types/api';

export const SHELF_FULL_MESSAGE = `Your shelf holds ${LIMITS.maxProductCount} products. Remove one to add another.`;

type Slots = ProductFields['slots'];

/** In routine order, each with the times of day that suit most such products. */
export const PRODUCT_TYPES: Record<Product['type'], { label: string; defaultSlots: Slots }> = {
  cleanser: { label: 'Cleanser', defaultSlots: ['morning', 'night'] },
  shaving: { label: 'Shaving', defaultSlots: ['morning'] },
  mask: { label: 'Mask', defaultSlots: ['night'] },
  toner: { label: 'Toner', defaultSlots: ['night'] },
  exfoliant: { label: 'Exfoliant', defaultSlots: ['night'] },
  serum: { label: 'Serum', defaultSlots: ['night'] },
  treatment: { label: 'Treatment', defaultSlots: ['night'] },
  prescription: { label: 'Prescribed', defaultSlots: ['night'] },
  eye_cream: { label: 'Eye cream', defaultSlots: ['night'] },
  moisturiser: { label: 'Moisturiser', defaultSlots: ['morning', 'night'] },
  oil: { label: 'Oil', defaultSlots: ['night'] },
  sunscreen: { label: 'Sunscreen', defaultSlots: ['morning'] },
  lip_balm: { label: 'Lip balm', defaultSlots: ['night'] },
  other: { label: 'Other', defaultSlots: ['night'] },
};

/** Returns `products` after `changes`. A new product comes first. */
export function applyProductChanges(products: Product[], changes: ProductChange[]): Product[] {
  return changes.reduce((shelf, { productId, fields }) => {
    if (fields === null) {
      return shelf.filter(({ id }) => id !== productId);
    }
    return shelf.some(({ id }) => id === productId)
      ? shelf.map((product) => (product.id === productId ? { ...product, ...fields } : product))
      : [{ ...fields, id: productId, isPaused: false }, ...shelf];
  }, products);
}

export function sortByRoutineOrder(products: Product[]): Product[] {
  const types = Object.keys(PRODUCT_TYPES);
  return [...products].sort(
    (first, second) => types.indexOf(first.type) - types.indexOf(second.type),
  );
}

export function describeProductUse({ slots, isPaused }: Product): string {
  if (slots.length === 0) {
    return 'Not in use';
  }
  if (isPaused) {
    return 'Paused';
  }
  return slots.length > 1 ? 'AM and PM' : { morning: 'AM', night: 'PM' }[slots[0] ?? 'night'];
}

/** Removes what a paste can bring and the server cannot store: NUL and unpaired surrogates. */
export function sanitizeProductText(text: string): string {
  return [...text].filter((character) => !/^[\0\ud800-\udfff]$/.test(character)).join('');
}

export function validateProductName(text: string): string | undefined {
  const length = [...text.trim()].length;
  if (length > LIMITS.maxNameLength) {
    return `Use ${LIMITS.maxNameLength} characters or fewer.`;
  }
  return /[^\s\x85]/.test(text) ? undefined : 'Give it a name, like "My foaming cleanser".';
}

export function validateLabel(text: string): string | undefined {
  return [...text].length > LIMITS.maxLabelLength
    ? `That's over ${LIMITS.maxLabelLength.toLocaleString(
        'en',
      )} characters. Paste only the ingredient list.`
    : undefined;
}
