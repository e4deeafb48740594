import catalogueJson from '../assets/styles.generated.json';
import type { FaceShape, SavedStyleChange } from '../types/api';

export type HairGroup = 'straight' | 'wavy' | 'curly' | 'coily' | 'covered';
export type StyleGroup = HairGroup | 'beards' | 'brows' | 'frames';
export type HairLength = 'short' | 'medium' | 'long';

export interface Style {
  id: string;
  group: StyleGroup;
  name: string;
  length: HairLength | null;
  measurements: Record<string, string>;
  /** What to ask for, or how to tie a head covering. */
  script: string;
}

export interface SuggestedStyle extends Style {
  reason: string;
}

/** `StyleCatalogue` of server/aglow/styles/schemas.py. */
interface StyleCatalogue {
  styles: Record<string, Style>;
  shapes: Record<FaceShape, { description: string; aim: string }>;
  suggestions: Record<FaceShape, { styleId: string; reason: string }[]>;
}

export const STYLE_CATALOGUE = catalogueJson as StyleCatalogue;

export const SHAPE_LABELS: Record<FaceShape, string> = {
  oval: 'Oval',
  round: 'Round',
  square: 'Square',
  heart: 'Heart',
  oblong: 'Oblong',
  diamond: 'Diamond',
  triangle: 'Triangle',
};

const NAMED_SHAPE_PATTERN = new RegExp(
  `\\b(${Object.keys(SHAPE_LABELS).join('|')})(?:-shaped)? face\\b`,
);

/** Returns the first shape that `text` names, as in "a round face". */
export function findNamedShape(text: string): FaceShape | undefined {
  return NAMED_SHAPE_PATTERN.exec(text)?.[1] as FaceShape | undefined;
}

/** Returns the styles of `group` that suit any of `shapes`, those of the first shape first. */
export function getSuggestedStyles(shapes: FaceShape[], group: StyleGroup): SuggestedStyle[] {
  const suggestedStyles = new Map<string, SuggestedStyle>();
  for (const { styleId, reason } of shapes.flatMap((shape) => STYLE_CATALOGUE.suggestions[shape])) {
    const style = STYLE_CATALOGUE.styles[styleId];
    if (style?.group === group && !suggestedStyles.has(styleId)) {
      suggestedStyles.set(styleId, { ...style, reason });
    }
  }
  return [...suggestedStyles.values()];
}

/** Returns `styleIds` after `changes`. A newly saved style comes first. */
export function applyStyleChanges(styleIds: string[], changes: SavedStyleChange[]): string[] {
  return changes.reduce((currentIds, { styleId, isSaved }) => {
    const otherIds = currentIds.filter((id) => id !== styleId);
    return isSaved ? [styleId, ...otherIds] : otherIds;
  }, styleIds);
}
