export const peopleErrors = {
  own_account: 400,
  blocked: 403,
} as const;
