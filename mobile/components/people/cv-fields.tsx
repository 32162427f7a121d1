import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from '@/components/form/field';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/common/use-account';
import { pickCvFile } from '@/lib/people/cv-files';
import { showErrorToast } from '@/lib/toast';
import { deleteLocalFile } from '@/lib/upload/local-files';
import type { ProfileFormValues } from '@/schema/profile.schema';

/** The member's one CV: a link or a PDF. */
export function CvFields({ control }: Pick<FormFieldProps<ProfileFormValues>, 'control'>) {
  const { t } = useTranslation();
  const { id: accountId, isCvPublic } = useAccount();
  const { field: fileField } = useController({ control, name: 'cvFile' });
  const { field: linkField } = useController({ control, name: 'cvUrl' });
  const localFile = typeof fileField.value === 'string' ? null : fileField.value;

  async function pickFile() {
    const file = await pickCvFile(accountId);
    if (!file) return;
    linkField.onChange('');
    fileField.onChange(file);
  }

  async function removeFile() {
    fileField.onChange(null);
    if (localFile) await deleteLocalFile(localFile);
  }

  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('people.edit.cv')}
      </Text>
      {fileField.value ? (
        <Row
          icon="document-text-outline"
          title={t('people.edit.cvFile')}
          subtitle={t(localFile ? 'people.edit.cvFilePicked' : 'people.edit.cvFileUploaded')}
          trailing={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('people.edit.removeCvFile')}
              onPress={() => removeFile().catch(showErrorToast)}
            />
          }
        />
      ) : (
        <>
          <TextField
            control={control}
            name="cvUrl"
            label={t('people.edit.cvLink')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            isOptional
          />
          <Button
            isCompact
            variant="outline"
            icon="cloud-upload-outline"
            label={t('people.edit.pickCvFile')}
            onPress={() => pickFile().catch(showErrorToast)}
          />
        </>
      )}
      <Notice
        icon={isCvPublic ? 'eye-outline' : 'lock-closed-outline'}
        message={t(isCvPublic ? 'people.edit.cvPublicHint' : 'people.edit.cvPrivateHint')}
      />
    </Card>
  );
}
