import type { Language } from '@eloba/contract/common';

export type CodePurpose = 'signIn' | 'deletion';

interface CodeMessage {
  subject: string;
  text: string;
}

const VALIDITY_NOTES: Record<Language, string> = {
  az: 'Kod 10 dəqiqə etibarlıdır. Onu heç kimə deməyin.',
  en: 'It is valid for 10 minutes. Do not share it with anyone.',
  ru: 'Код действует 10 минут. Никому его не сообщайте.',
};

const SUBJECTS: Record<CodePurpose, Record<Language, string>> = {
  signIn: {
    az: 'Eloba giriş kodunuz',
    en: 'Your Eloba sign-in code',
    ru: 'Ваш код для входа в Eloba',
  },
  deletion: {
    az: 'Eloba hesabınızı silmək üçün kod',
    en: 'Your code to delete your Eloba account',
    ru: 'Ваш код для удаления аккаунта Eloba',
  },
};

export function buildCodeMessage(
  code: string,
  purpose: CodePurpose,
  language: Language,
): CodeMessage {
  const subject = SUBJECTS[purpose][language];
  return { subject, text: `${subject}: ${code}\n\n${VALIDITY_NOTES[language]}` };
}
