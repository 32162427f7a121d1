export const moneyErrors = {
  invalid_rates_file: 400,
  provider_exists: 409,
} as const;
