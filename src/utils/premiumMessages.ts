/** `unconfirmed`: the period has run out, and the server has not said yet whether it renewed. */
export type PremiumEnd = 'expired' | 'refunded' | 'unconfirmed';

/** `unconfirmed`: the store took the payment, and the server has not recorded it yet. */
export type PendingStatus = 'pending' | 'unconfirmed';

interface NoticeText {
  title: string;
  message: string;
}

export const PREMIUM_END_TEXTS: Record<PremiumEnd, NoticeText> = {
  expired: {
    title: 'Premium has ended',
    message:
      "It didn't renew. Your scans, plans and chat all stay, and you can rejoin in Settings.",
  },
  refunded: {
    title: 'Premium was refunded',
    message: 'The store took the purchase back. Your scans, plans and chat all stay.',
  },
  unconfirmed: {
    title: 'Premium is paused',
    message: "Your paid period is over. If it renewed, it's back as soon as we can connect.",
  },
};

export const PENDING_PURCHASE_TEXTS: Record<PendingStatus, NoticeText> = {
  pending: {
    title: 'Premium is waiting for approval',
    message: "Your purchase is waiting for approval. Premium starts once it's confirmed.",
  },
  unconfirmed: {
    title: 'Confirming your payment',
    message: "Your payment went through, but we can't confirm it yet. We'll keep trying.",
  },
};
