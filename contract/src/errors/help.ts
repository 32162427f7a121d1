export const helpErrors = {
  help_request_ended: 409,
  help_limit_reached: 429,
} as const;
