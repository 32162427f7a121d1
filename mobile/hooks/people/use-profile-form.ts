import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/common/use-account';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { showToast } from '@/lib/toast';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { saveWithPhoto } from '@/lib/upload/save-with-photo';
import { profileFormSchema, toProfileFormValues } from '@/schema/profile.schema';
import { useUpdateAccountMutation } from '@/store/api/account-api';
import { useAppDispatch } from '@/store/hooks';
import { refetchOpenQueries } from '@/store/thunks/queries';
import { useScreenRouter } from '../common/use-screen-router';

export function useProfileForm() {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const dispatch = useAppDispatch();
  const savedValues = toProfileFormValues(useAccount());
  const [updateAccount] = useUpdateAccountMutation();

  const { deleteDraft, ...zodForm } = useDraftForm({
    schema: profileFormSchema,
    defaultValues: savedValues,
    draft: { key: 'profile' },
    async onSubmit({ avatar, cvFile, cvUrl, homeCity, ...fields }) {
      await saveWithPhoto(avatar, (avatarKey) =>
        saveWithPhoto(cvFile, (cvKey) => {
          const cv = cvFile ? { cvKey } : { cvUrl };
          return updateAccount({ ...fields, ...cv, avatarKey, homeCityId: homeCity?.id }).unwrap();
        }),
      );
    },
    onSuccess() {
      // The name, photo and city appear in every area.
      dispatch(refetchOpenQueries());
      showToast(t('people.edit.saved'));
      screenRouter.goBack();
    },
  });

  async function discardChanges() {
    const files = zodForm.form.getValues(['avatar', 'cvFile']);
    zodForm.form.reset(savedValues);
    await deleteDraft();
    for (const file of files) {
      if (file && typeof file !== 'string') await deleteLocalFile(file);
    }
  }

  return { ...zodForm, hasChanges: zodForm.form.formState.isDirty, discardChanges };
}
