import { createConditions, createScan } from '../../dev/fakeApi/samples';
import table from '../../server/tests/analysis/score_change_cases.json';
import { getScoreChange, getZoneChanges } from './scoreChange';

function createCaseScan(overrides) {
  const { analysisVersion, jawline, threshold, ...conditions } = {
    ...table.defaults,
    ...overrides,
  };
  return createScan({
    analysisVersion,
    jawline,
    conditions: createConditions(conditions),
    changeThresholds: { ...createScan().changeThresholds, jawline: threshold },
  });
}

function createCheekScan(skinClarity, leftClarity, rightClarity) {
  const { geometry } = createScan();
  const skinZones = [
    { name: 'left_cheek', clarity: leftClarity, outline: [] },
    { name: 'right_cheek', clarity: rightClarity, outline: [] },
  ];
  return createScan({ skinClarity, geometry: { ...geometry, skinZones } });
}

test.each(table.cases)('$name', ({ before, after, direction, mismatch }) => {
  const change = getScoreChange(createCaseScan(before), createCaseScan(after), 'jawline');

  expect(change).toMatchObject({ direction, mismatch });
});

test('a change of skin clarity is credited to the zones that moved with it', () => {
  const changes = getZoneChanges(createCheekScan(60, 50, 70), createCheekScan(72, 72, 72));

  expect(changes).toEqual([
    { name: 'left_cheek', difference: 22, direction: 'up' },
    { name: 'right_cheek', difference: 2, direction: 'same' },
  ]);
});

test('no zone changes while skin clarity stays the same', () => {
  const changes = getZoneChanges(createCheekScan(60, 50, 70), createCheekScan(60, 70, 50));

  expect(changes.map(({ direction }) => direction)).toEqual(['same', 'same']);
});
