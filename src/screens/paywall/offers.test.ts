import type { Offer } from '../../device/types';
import { computeSavingPercentage } from './offers';

function createOffer(period: Offer['period'], price: number): Offer {
  return { id: period, period, price, displayPrice: String(price) };
}

test.each([
  [7.99, 39.99, 58],
  [1200, 7200, 50],
  [10, 60.1, 49],
  [5, 60, 0],
  [5, 70, 0],
  [0, 10, 0],
])('at %d a month, %d a year saves %d percent', (monthlyPrice, yearlyPrice, expected) => {
  const yearly = createOffer('year', yearlyPrice);

  expect(computeSavingPercentage(yearly, [createOffer('month', monthlyPrice), yearly])).toBe(
    expected,
  );
});

test('no saving is claimed without a monthly offer', () => {
  const yearly = createOffer('year', 39.99);

  expect(computeSavingPercentage(yearly, [yearly])).toBe(0);
});
