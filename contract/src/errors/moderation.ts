export const moderationErrors = {
  cannot_report_own: 400,
  cannot_ban_moderator: 403,
  already_decided: 409,
  revision_changed: 409,
} as const;
