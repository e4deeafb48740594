export const CODE_ERROR_MESSAGES = {
  rate_limited: "That's too many tries for now. Please try again later, or tomorrow.",
};
