export const helpErrors = {} as const;
