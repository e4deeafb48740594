import { createConditions, createScan } from '../../dev/fakeApi/samples';
import { describeScanResults } from './scanResults';

const OPTIONS = { areScoresHidden: false, shapeMetrics: ['jawline', 'symmetry'] };

function createZonedScan(skinClarity, cheekClarity, overrides = {}) {
  const scan = createScan({ skinClarity, ...overrides });
  const skinZones = scan.geometry.skinZones.map((zone) => ({
    ...zone,
    clarity: zone.name.endsWith('cheek') ? cheekClarity : 70,
  }));
  return { ...scan, geometry: { ...scan.geometry, skinZones } };
}

const FIRST = createZonedScan(43, 30);
const CLEARER = createZonedScan(72, 74);

test('the headline names the zones that changed', () => {
  expect(describeScanResults(FIRST, CLEARER, OPTIONS).headline).toBe('Your cheeks are clearer.');
});

test('a real change shows its scores and its difference', () => {
  expect(describeScanResults(FIRST, CLEARER, OPTIONS).rows[0]).toMatchObject({
    detail: '43 to 72, a real change',
    difference: '+29',
  });
});

test('retake noise is no change', () => {
  const { rows } = describeScanResults(FIRST, createZonedScan(46, 40), OPTIONS);

  expect(rows.filter((row) => row.direction !== 'same')).toEqual([]);
});

test('hidden scores leave no number', () => {
  const results = describeScanResults(FIRST, CLEARER, { ...OPTIONS, areScoresHidden: true });

  expect(JSON.stringify(results)).not.toMatch(/\d/);
});

test('photos in very different light are not judged', () => {
  const darker = createZonedScan(72, 74, { conditions: createConditions({ brightness: 0.05 }) });

  expect(describeScanResults(FIRST, darker, OPTIONS).rows).toMatchObject([
    { direction: 'unknown' },
  ]);
});
