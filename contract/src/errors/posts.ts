export const postsErrors = {
  post_media_invalid: 400,
  post_group_not_joined: 403,
} as const;
