export const chatsErrors = {} as const;
