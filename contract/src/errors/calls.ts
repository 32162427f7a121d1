export const callsErrors = {
  call_not_allowed: 403,
  call_chat_not_accepted: 403,
  call_full: 409,
  call_ended: 409,
  call_answered_elsewhere: 409,
} as const;
