export const soundsErrors = {
  sound_unavailable: 404,
} as const;
