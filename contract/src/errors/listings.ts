export const listingsErrors = {} as const;
