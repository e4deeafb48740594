import type { Offer } from '../../device/types';

export const PERIOD_NAMES: Record<Offer['period'], string> = { year: 'Yearly', month: 'Monthly' };

export function formatPrice(offer: Offer): string {
  return `${offer.displayPrice} a ${offer.period}`;
}

export function sortOffers(offers: Offer[]): Offer[] {
  return [...offers].sort((a, b) => Number(b.period === 'year') - Number(a.period === 'year'));
}

/** The saving of a yearly `offer` over twelve monthly payments, rounded down; 0 without one. */
export function computeSavingPercentage(offer: Offer, offers: Offer[]): number {
  const monthlyPrice = offers.find(({ period }) => period === 'month')?.price;
  if (offer.period !== 'year' || !monthlyPrice) {
    return 0;
  }
  const fullPrice = 12 * monthlyPrice;
  return Math.max(0, Math.floor((100 * (fullPrice - offer.price)) / fullPrice));
}
