import { z } from 'zod';
import { citySchema } from './cities';
import { idSchema, languageSchema } from './common';
import { countryCodeSchema } from './countries';
import { mediaKeySchema } from './media';
import { NOTIFICATION_CATEGORIES } from './notifications';
import { createTextSchema } from './text';

export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

/** The server's page for deleting an account without signing in. */
export const DELETION_PAGE_PATH = '/delete-account';
export const MAX_BIO_LENGTH = 300;
const MAX_SKILL_COUNT = 20;

/** The part of a user that other records embed. */
export const userSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

/** A row of search results or of a follower list. */
export const personSchema = userSummarySchema.extend({
  homeCity: citySchema.nullable(),
  isFollowing: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/** The part of a profile that a job application shares with the poster. */
export const applicantProfileSchema = userSummarySchema.extend({
  bio: z.string(),
  skills: z.array(z.string()),
  /** The member's own link, or the URL of their PDF, which needs the bearer token. */
  cvUrl: z.string().nullable(),
  cvKind: z.enum(['link', 'file']).nullable(),
});
export type ApplicantProfile = z.infer<typeof applicantProfileSchema>;

export const profileSchema = applicantProfileSchema.extend({
  ...personSchema.shape,
  followsViewer: z.boolean(),
  followerCount: z.number(),
  followingCount: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

const accountSettingsSchema = z.object({
  showsCity: z.boolean(),
  showsPresence: z.boolean(),
  isCvPublic: z.boolean(),
  /** Notifications of these categories reach the inbox without a push or banner. */
  mutedCategories: z.array(z.enum(NOTIFICATION_CATEGORIES)).max(NOTIFICATION_CATEGORIES.length),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

/** The signed-in user's own record. Nobody else receives it. */
export const accountSchema = applicantProfileSchema.extend({
  ...accountSettingsSchema.shape,
  authSubject: z.string(),
  homeCityId: z.string().nullable(),
  homeCity: citySchema.nullable(),
  countryCode: z.string().nullable(),
  role: z.enum(ROLES),
  language: languageSchema,
  createdAt: z.string(),
  banned: z.boolean(),
  isOnboarded: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const banStatusSchema = z.object({ banned: z.boolean(), reason: z.string().nullable() });
export type BanStatus = z.infer<typeof banStatusSchema>;

export const onboardingSchema = z.object({
  language: languageSchema,
  displayName: createTextSchema({ min: 2, max: 40 }),
  homeCityId: idSchema,
  countryCode: countryCodeSchema,
});

export const bioSchema = createTextSchema({ max: MAX_BIO_LENGTH });

function removeDuplicateSkills(skills: string[]): string[] {
  const keys = skills.map((skill) => skill.toLowerCase());
  return skills.filter((skill, index) => keys.indexOf(skill.toLowerCase()) === index);
}

export const skillsSchema = z
  .array(createTextSchema({ min: 1, max: 40 }))
  .max(MAX_SKILL_COUNT)
  .overwrite(removeDuplicateSkills);

const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;
const WEB_LINK_PATTERN = /^https?:\/\/[^\s/?#@\\.]+\.[^\s/?#@\\]+([/?#]\S*)?$/i;

/** An http(s) link or an empty string. A link typed without a scheme gets `https://`. */
export const cvLinkSchema = createTextSchema({ max: 500 })
  .overwrite((link) => (link === '' || SCHEME_PATTERN.test(link) ? link : `https://${link}`))
  .refine((link) => link === '' || WEB_LINK_PATTERN.test(link), 'invalid_cv_link');

export const updateAccountSchema = onboardingSchema
  .extend({
    ...accountSettingsSchema.shape,
    bio: bioSchema,
    skills: skillsSchema,
    avatarKey: mediaKeySchema.nullable(),
    /** A member has one CV, so a request with either field replaces both. */
    cvUrl: cvLinkSchema.nullable(),
    cvKey: mediaKeySchema.nullable(),
  })
  .partial()
  .refine(({ cvUrl, cvKey }) => !(cvUrl && cvKey), { path: ['cvUrl'], message: 'invalid' });
export type UpdateAccountInput = z.infer<typeof updateAccountSchema>;
