export const moneyErrors = {} as const;
