export const soundsErrors = {} as const;
