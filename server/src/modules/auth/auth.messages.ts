import type { Language } from '@eloba/contract/common';

interface CodeMessage {
  subject: string;
  text: string;
}

export function buildCodeMessage(code: string, language: Language): CodeMessage {
  const messages: Record<Language, CodeMessage> = {
    az: {
      subject: 'Eloba giriş kodunuz',
      text: `Eloba kodunuz: ${code}\n\nKod 10 dəqiqə etibarlıdır. Onu heç kimə deməyin.`,
    },
    en: {
      subject: 'Your Eloba sign-in code',
      text: `Your Eloba code: ${code}\n\nIt is valid for 10 minutes. Do not share it with anyone.`,
    },
    ru: {
      subject: 'Ваш код для входа в Eloba',
      text: `Ваш код Eloba: ${code}\n\nКод действует 10 минут. Никому его не сообщайте.`,
    },
  };
  return messages[language];
}
