import { createApplicationSchema, MAX_APPLICATION_NOTE_LENGTH } from '@eloba/contract/applications';
import type { Listing } from '@eloba/contract/listings';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/common/use-account';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { showToast } from '@/lib/toast';
import { useCreateApplicationMutation } from '@/store/api/listings-api';
import { ApplicantDetails } from './applicant-details';

export function ApplyForm({ listing, onClose }: { listing: Listing; onClose(): void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [createApplication] = useCreateApplicationMutation();
  const { control, ...formState } = useDraftForm({
    schema: createApplicationSchema,
    defaultValues: { note: '', clientId: randomUUID() },
    draft: { key: `applications/${listing.id}` },
    onSubmit: (values) => createApplication({ ...values, listingId: listing.id }).unwrap(),
    onSuccess() {
      showToast(t('listings.apply.sent'));
      onClose();
    },
  });

  return (
    <>
      <Text tone="muted">{t('listings.apply.sharing', { name: listing.poster.displayName })}</Text>
      <Card>
        <ApplicantDetails
          profile={account}
          subtitle={t(account.cvUrl ? 'listings.apply.editProfile' : 'listings.apply.addCv')}
          onPress={() => router.push('/people/edit')}
        />
      </Card>
      <TextField
        control={control}
        name="note"
        label={t('listings.apply.note')}
        isOptional
        multiline
        maxCharacters={MAX_APPLICATION_NOTE_LENGTH}
      />
      <SubmitButton label={t('listings.apply.send')} formState={formState} />
    </>
  );
}
