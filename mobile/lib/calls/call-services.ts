export type CallServices = object;
