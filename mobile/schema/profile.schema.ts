import { citySchema } from '@eloba/contract/cities';
import {
  type Account,
  bioSchema,
  cvLinkSchema,
  onboardingSchema,
  skillsSchema,
} from '@eloba/contract/people';
import { z } from 'zod';
import { photoValueSchema } from './photo.schema';

const skillsTextSchema = z.string().transform((text, context) => {
  const result = skillsSchema.safeParse(text.split(/[,;\n]/).filter((skill) => skill.trim()));
  // The form has one field for the whole list, so an item's error belongs to that field.
  if (!result.success)
    context.addIssue({ code: 'custom', message: result.error.issues[0]?.message });
  return result.data ?? z.NEVER;
});

export const profileFormSchema = onboardingSchema
  .pick({ displayName: true, countryCode: true })
  .extend({
    avatar: photoValueSchema,
    homeCity: citySchema.nullable(),
    bio: bioSchema,
    skills: skillsTextSchema,
    cvUrl: cvLinkSchema,
    cvFile: photoValueSchema,
  });
export type ProfileFormValues = z.input<typeof profileFormSchema>;

export function toProfileFormValues(account: Account): ProfileFormValues {
  const { displayName, homeCity, bio, cvKind, cvUrl } = account;
  return {
    displayName,
    homeCity,
    bio,
    avatar: account.avatarUrl,
    countryCode: account.countryCode ?? '',
    skills: account.skills.join(', '),
    cvUrl: cvKind === 'link' && cvUrl ? cvUrl : '',
    cvFile: cvKind === 'file' ? cvUrl : null,
  };
}
