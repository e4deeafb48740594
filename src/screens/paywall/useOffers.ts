import { useEffect, useState } from 'react';

import type { Offer } from '../../device/types';
import { useDevice } from '../../hooks/useDevice';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { sortOffers } from './offers';

interface OffersState {
  /** Null while loading. Empty when the store failed or sells nothing here. */
  offers: Offer[] | null;
  reload(): void;
}

/** Loads the store's offers as soon as the phone is online. */
export function useOffers(): OffersState {
  const { billing } = useDevice();
  const isOnline = useAppSelector(selectIsOnline);
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const isLoading = offers === null;

  useEffect(() => {
    if (isLoading && isOnline) {
      billing.getOffers().then(
        (storeOffers) => setOffers(sortOffers(storeOffers)),
        () => setOffers([]),
      );
    }
  }, [billing, isLoading, isOnline]);

  return { offers, reload: () => setOffers(null) };
}
