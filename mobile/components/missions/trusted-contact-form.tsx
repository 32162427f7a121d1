import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { showErrorToast } from '@/lib/toast';
import { type TrustedContact, trustedContactSchema } from '@/schema/trusted-contact.schema';

interface TrustedContactFormProps {
  contact?: TrustedContact | null;
  /** Null removes the contact. */
  onSave(contact: TrustedContact | null): Promise<void>;
}

export function TrustedContactForm({ contact, onSave }: TrustedContactFormProps) {
  const { t } = useTranslation();
  const { control, submit, submitError } = useZodForm(
    trustedContactSchema,
    contact ?? { name: '', phone: '' },
    onSave,
  );
  return (
    <>
      <Notice icon="lock-closed-outline" message={t('missions.contact.privacy')} />
      <TextField
        control={control}
        name="name"
        label={t('missions.contact.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('missions.fields.phone')}
        hint={t('missions.contact.phoneHint')}
        keyboardType="phone-pad"
      />
      <ErrorNotice error={submitError} />
      <Button label={t('common.save')} onPress={submit} />
      {contact && (
        <Button
          variant="dangerOutline"
          label={t('common.remove')}
          onPress={() => onSave(null).catch(showErrorToast)}
        />
      )}
    </>
  );
}
