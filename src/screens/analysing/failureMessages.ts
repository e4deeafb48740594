import { formatDate, type CalendarDate } from '../../utils/calendar';

interface FailureMessage {
  title: string;
  message: string;
  /** False when the same photo would fail again. */
  canRetry: boolean;
}

const PHOTO_KEPT = 'Your photo is safe on this phone';

const UNREADABLE_PHOTO: FailureMessage = {
  title: "We couldn't read this photo",
  message: "It may be damaged. This didn't use up a scan.",
  canRetry: false,
};

const FAILURE_MESSAGES: Partial<Record<string, FailureMessage>> = {
  offline: {
    title: "You're offline",
    message: `${PHOTO_KEPT}. Check your connection and try again.`,
    canRetry: true,
  },
  timeout: {
    title: 'This is taking longer than usual',
    message: `${PHOTO_KEPT}. Trying again won't use a second scan.`,
    canRetry: true,
  },
  scan_limit: {
    title: "You've no scans left for now",
    message: `${PHOTO_KEPT}, ready for when your next scan opens.`,
    canRetry: true,
  },
  scan_attempt_limit: {
    title: "That's all the tries for today",
    message: `${PHOTO_KEPT}. You can send it tomorrow.`,
    canRetry: true,
  },
  photo_consent_required: {
    title: 'We need your permission first',
    message: "Photo consent is off for your account, so we didn't store this photo.",
    canRetry: false,
  },
  photo_missing: {
    title: 'This photo is no longer on your phone',
    message: "This didn't use up a scan.",
    canRetry: false,
  },
  photo_corrupt: UNREADABLE_PHOTO,
  photo_empty: UNREADABLE_PHOTO,
  photo_too_large: UNREADABLE_PHOTO,
  photo_too_many_pixels: UNREADABLE_PHOTO,
  photo_unsupported_format: UNREADABLE_PHOTO,
};

export function getFailureMessage(
  errorCode: string | null,
  nextScanDate: CalendarDate | null,
): FailureMessage {
  if (errorCode === 'scan_limit' && nextScanDate) {
    return {
      title: `Your next scan opens on ${formatDate(nextScanDate, 'EEEE d MMMM')}`,
      message: `You've no scans left until then. ${PHOTO_KEPT}.`,
      canRetry: true,
    };
  }
  return (
    FAILURE_MESSAGES[errorCode ?? ''] ?? {
      title: "We couldn't finish your scan",
      message: `The problem is on our side. ${PHOTO_KEPT}, so you can try again.`,
      canRetry: true,
    }
  );
}
