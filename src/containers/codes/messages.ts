import { describeError } from '../../utils/errorMessages';

export const CODE_ERROR_MESSAGES = {
  rate_limited:
    "That's the limit for codes for now. If you have a recent one, enter it. Or try again tomorrow.",
};

export const CODE_ENTRY_ERROR_MESSAGES = {
  rate_limited: "That's too many wrong codes for now. Please try again tomorrow.",
};

export const CODE_FIELD_MESSAGES = { code: { incorrect: describeError({ code: 'invalid_code' }) } };
