export const peopleErrors = {
  blocked: 403,
} as const;
