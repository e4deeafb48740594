import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ApiError } from '../../services/api/ApiError';
import { purchaseOffer, restorePurchases, type CheckoutResult } from '../../store/billing/thunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { describeError } from '../../utils/errorMessages';

type CheckoutStep = 'purchase' | 'restore';

export interface CheckoutNotice {
  message: string;
  tone: 'neutral' | 'gold' | 'error';
}

export interface Checkout {
  activeStep: CheckoutStep | null;
  notice: CheckoutNotice | null;
  /** The store has a payment under way, so a second one must not be offered. */
  isAwaitingPayment: boolean;
  purchase(offerId: string): void;
  restore(): void;
}

const NOTICES: Record<CheckoutResult, CheckoutNotice | null> = {
  subscribed: null,
  cancelled: { tone: 'neutral', message: "No problem. You haven't been charged." },
  pending: {
    tone: 'gold',
    message: "Your purchase is waiting for approval. Premium starts once it's confirmed.",
  },
  unconfirmed: {
    tone: 'gold',
    message: "Your payment went through, but we can't confirm it yet. We'll keep trying.",
  },
  inactive: { tone: 'neutral', message: 'This store account has no active subscription.' },
  ownedByAnother: {
    tone: 'error',
    message: 'This subscription belongs to another Aglow account. Sign in to that one to use it.',
  },
  refused: {
    tone: 'error',
    message: "We couldn't verify that purchase. If you were charged, try Restore purchase later.",
  },
};

const STORE_FAILURE_MESSAGES: Record<CheckoutStep, string> = {
  purchase: "The store couldn't complete your purchase. Please try again.",
  restore: "The store couldn't look up your purchases. Please try again.",
};

function describeFailure(error: unknown, step: CheckoutStep): CheckoutNotice {
  const message = error instanceof ApiError ? describeError(error) : STORE_FAILURE_MESSAGES[step];
  return { tone: 'error', message };
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<CheckoutStep>('purchase');
  const [result, setResult] = useState<CheckoutResult | null>(null);
  const isAwaitingPayment = result === 'pending' || result === 'unconfirmed';

  const { run, isPending, error } = useAsyncAction(
    async (newStep: CheckoutStep, thunk: AppThunk<Promise<CheckoutResult>>) => {
      setStep(newStep);
      const newResult = await dispatch(thunk);
      // A restore does not list a payment that is still under way.
      setResult(isAwaitingPayment && newResult === 'inactive' ? result : newResult);
    },
  );
  const lastNotice = error ? describeFailure(error, step) : result && NOTICES[result];

  return {
    activeStep: isPending ? step : null,
    notice: isPending ? null : lastNotice,
    isAwaitingPayment,
    purchase: (offerId) => run('purchase', purchaseOffer(offerId)),
    restore: () => run('restore', restorePurchases()),
  };
}
