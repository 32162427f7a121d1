export const authErrors = {
  invalid_address: 400,
  phone_sign_in_unavailable: 400,
  code_incorrect: 401,
  code_expired: 401,
  account_banned: 403,
  onboarding_required: 403,
  too_many_attempts: 429,
  too_many_codes: 429,
  code_delivery_failed: 502,
} as const;
