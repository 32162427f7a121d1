import type { Language } from '@eloba/contract/common';
import type { ErrorCode } from '@eloba/contract/errors';

interface DeletionPageTexts {
  languageName: string;
  title: string;
  consequences: string;
  addressLabel: string;
  sendCode: string;
  codeSent: string;
  codeLabel: string;
  confirm: string;
  restart: string;
  deleted: string;
  noAccount: string;
  invalidInput: string;
  errors: Partial<Record<ErrorCode, string>>;
}

export const DELETION_PAGE_TEXTS: Record<Language, DeletionPageTexts> = {
  az: {
    languageName: 'Azərbaycanca',
    title: 'Hesabınızı silin',
    consequences:
      'Profiliniz, paylaşımlarınız, şərhləriniz, mesajlarınız, elanlarınız və kömək sorğularınız dərhal, fayllarınız isə 30 gün ərzində silinir. Moderasiya qeydləri saxlanıla bilər. Silinmiş hesabı bərpa etmək mümkün deyil.',
    addressLabel: 'Giriş üçün istifadə etdiyiniz e-poçt və ya telefon nömrəsi',
    sendCode: 'Kod göndər',
    codeSent: 'Altırəqəmli kodu bu ünvana göndərdik:',
    codeLabel: 'Altırəqəmli kod',
    confirm: 'Hesabımı həmişəlik sil',
    restart: 'Yeni kod istə',
    deleted: 'Hesabınız silindi.',
    noAccount: 'Bu ünvana bağlı Eloba hesabı yoxdur.',
    invalidInput: 'Yazdığınızı yoxlayıb yenidən cəhd edin.',
    errors: {
      invalid_address: 'E-poçt ünvanını və ya ölkə kodu ilə telefon nömrəsini daxil edin.',
      phone_sign_in_unavailable: 'Telefona kod göndərmək mümkün deyil. E-poçtdan istifadə edin.',
      code_incorrect: 'Kod yanlışdır. Yoxlayıb yenidən cəhd edin.',
      code_expired: 'Kodun vaxtı bitib. Yenisini istəyin.',
      too_many_attempts: 'Çox sayda yanlış kod daxil edilib. Bir saatdan sonra cəhd edin.',
      too_many_codes: 'Çox sayda kod istənilib. Bir saatdan sonra cəhd edin.',
      code_delivery_failed: 'Kodu göndərə bilmədik. Ünvanı yoxlayıb yenidən cəhd edin.',
    },
  },
  en: {
    languageName: 'English',
    title: 'Delete your account',
    consequences:
      'Your profile, posts, comments, messages, listings and help requests are deleted at once, and your files within 30 days. Moderation records may be kept. This cannot be undone.',
    addressLabel: 'The email or phone number you sign in with',
    sendCode: 'Send code',
    codeSent: 'We sent a six-digit code to:',
    codeLabel: 'Six-digit code',
    confirm: 'Delete account for good',
    restart: 'Request new code',
    deleted: 'Your account has been deleted.',
    noAccount: 'No Eloba account uses this address.',
    invalidInput: 'Check what you entered and try again.',
    errors: {
      invalid_address: 'Enter an email address, or a phone number with its country code.',
      phone_sign_in_unavailable: 'We cannot send codes to phones. Use your email.',
      code_incorrect: 'That code is not right. Check it and try again.',
      code_expired: 'That code has expired. Ask for a new one.',
      too_many_attempts: 'Too many wrong codes. Try again in an hour.',
      too_many_codes: 'Too many codes were requested. Try again in an hour.',
      code_delivery_failed: 'We could not send the code. Check the address and try again.',
    },
  },
  ru: {
    languageName: 'Русский',
    title: 'Удаление аккаунта',
    consequences:
      'Ваш профиль, публикации, комментарии, сообщения, объявления и просьбы о помощи удаляются сразу, а файлы — в течение 30 дней. Записи модерации могут сохраниться. Восстановить аккаунт будет нельзя.',
    addressLabel: 'Эл. почта или номер телефона для входа',
    sendCode: 'Получить код',
    codeSent: 'Мы отправили шестизначный код на:',
    codeLabel: 'Шестизначный код',
    confirm: 'Удалить аккаунт навсегда',
    restart: 'Запросить новый код',
    deleted: 'Ваш аккаунт удалён.',
    noAccount: 'Аккаунта Eloba с таким адресом нет.',
    invalidInput: 'Проверьте введённые данные и повторите попытку.',
    errors: {
      invalid_address: 'Введите адрес почты или номер телефона с кодом страны.',
      phone_sign_in_unavailable: 'Отправка кодов на телефон недоступна. Используйте почту.',
      code_incorrect: 'Неверный код. Проверьте его и повторите попытку.',
      code_expired: 'Срок действия кода истёк. Запросите новый.',
      too_many_attempts: 'Слишком много неверных кодов. Повторите через час.',
      too_many_codes: 'Запрошено слишком много кодов. Повторите через час.',
      code_delivery_failed: 'Не удалось отправить код. Проверьте адрес и повторите попытку.',
    },
  },
};
