export const listingsErrors = {
  cannot_apply: 400,
  already_applied: 409,
  listing_closed: 409,
  listing_limit_reached: 429,
} as const;
