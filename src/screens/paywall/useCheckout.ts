import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPendingStatus } from '../../store/billing/selectors';
import {
  purchaseOffer,
  restorePurchases,
  syncPurchases,
  type CheckoutResult,
} from '../../store/billing/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { ApiError } from '../../utils/ApiError';
import { describeError } from '../../utils/errorMessages';
import { PENDING_PURCHASE_TEXTS, type PendingStatus } from '../../utils/premiumMessages';

type CheckoutStep = 'purchase' | 'restore';

export interface CheckoutNotice {
  message: string;
  tone: 'neutral' | 'gold' | 'error';
}

export interface Checkout {
  activeStep: CheckoutStep | null;
  result: CheckoutResult | null;
  notice: CheckoutNotice | null;
  pendingStatus: PendingStatus | null;
  purchase(offerId: string): void;
  restore(): void;
  checkPendingPurchase(): void;
}

const STORE_FAILURE_MESSAGES: Record<CheckoutStep, string> = {
  purchase: "The store couldn't complete your purchase. Please try again.",
  restore: "The store couldn't look up your purchases. Please try again.",
};

function describeResult(result: CheckoutResult | null): CheckoutNotice | null {
  switch (result) {
    case 'cancelled':
      return { tone: 'neutral', message: "No problem. You haven't been charged." };
    case 'inactive':
      return { tone: 'neutral', message: 'This store account has no active subscription.' };
    case 'invalid_receipt':
    case 'purchase_owned_by_another_account':
      return { tone: 'error', message: describeError({ code: result }) };
    default:
      return null;
  }
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const pendingStatus = useAppSelector(selectPendingStatus);
  const [step, setStep] = useState<CheckoutStep>('purchase');
  const [result, setResult] = useState<CheckoutResult | null>(null);

  const { run, isPending, error } = useAsyncAction(
    async (newStep: CheckoutStep, thunk: AppThunk<Promise<CheckoutResult | void>>) => {
      setStep(newStep);
      setResult(null);
      setResult((await dispatch(thunk)) ?? null);
    },
  );

  function getNotice(): CheckoutNotice | null {
    if (pendingStatus) {
      return { tone: 'gold', message: PENDING_PURCHASE_TEXTS[pendingStatus].message };
    }
    if (error) {
      const message =
        error instanceof ApiError ? describeError(error) : STORE_FAILURE_MESSAGES[step];
      return { tone: 'error', message };
    }
    return describeResult(result);
  }

  return {
    activeStep: isPending ? step : null,
    result,
    notice: isPending ? null : getNotice(),
    pendingStatus,
    purchase: (offerId) => run('purchase', purchaseOffer(offerId)),
    restore: () => run('restore', restorePurchases()),
    checkPendingPurchase: () => run('restore', syncPurchases()),
  };
}
