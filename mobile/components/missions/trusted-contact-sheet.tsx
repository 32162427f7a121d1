import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { showErrorToast } from '@/lib/toast';
import { type TrustedContact, trustedContactSchema } from '@/schema/trusted-contact.schema';

const EMPTY_CONTACT = { name: '', phone: '' };

interface TrustedContactSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  contact?: TrustedContact | null;
  /** Null removes the contact. */
  onSave(contact: TrustedContact | null): Promise<void>;
}

/** Holds the form outside the sheet to keep its input, because a stored draft needs an account. */
export function TrustedContactSheet({ contact, onSave, ...sheetProps }: TrustedContactSheetProps) {
  const { t } = useTranslation();
  const { form, control, submit, submitError } = useZodForm(
    trustedContactSchema,
    EMPTY_CONTACT,
    onSave,
  );
  const { reset } = form;
  useEffect(() => reset(contact ?? EMPTY_CONTACT), [contact, reset]);

  return (
    <Sheet title={t('missions.contact.title')} {...sheetProps}>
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
    </Sheet>
  );
}
