import { FRAME_DRAWINGS } from '../components/illustrations/styles/frames';
import { STYLE_PORTRAITS } from '../components/illustrations/styles/stylePortraits';
import { findNamedShape, getSuggestedStyles, STYLE_CATALOGUE } from './styleCatalogue';

const STYLES = Object.values(STYLE_CATALOGUE.styles);

test('every style has a portrait', () => {
  expect(Object.keys(STYLE_PORTRAITS).sort()).toEqual(STYLES.map(({ id }) => id).sort());
});

test.each([
  ['For a round face, try oval frames.', 'round'],
  ['For a heart-shaped face, try these brows.', 'heart'],
  ['Ask for a square neckline.', undefined],
])('the shape named in "%s" is %s', (text, expectedShape) => {
  expect(findNamedShape(text)).toBe(expectedShape);
});

test('every frame can be tried on', () => {
  const frameIds = STYLES.filter(({ group }) => group === 'frames').map(({ id }) => id);

  expect(Object.keys(FRAME_DRAWINGS).sort()).toEqual(frameIds.sort());
});

test("a second shape adds its styles after the first shape's, without repeats", () => {
  const styleIds = getSuggestedStyles(['round', 'oval'], 'beards').map(({ id }) => id);

  expect(styleIds).toEqual([
    'tapered-beard',
    'goatee',
    'boxed-beard',
    'stubble',
    'short-rounded-beard',
    'moustache',
    'full-beard',
  ]);
});
