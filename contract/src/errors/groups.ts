export const groupsErrors = {
  group_membership_required: 403,
  city_exists: 409,
} as const;
