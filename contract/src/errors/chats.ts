export const chatsErrors = {
  recipient_unavailable: 403,
  invitation_not_allowed: 403,
  not_thread_member: 404,
  group_chat_full: 409,
  last_chat_admin: 409,
} as const;
