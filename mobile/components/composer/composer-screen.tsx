import { MAX_CAPTION_LENGTH } from '@eloba/contract/posts';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { SwitchField } from '@/components/form/switch-field';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { useMediaImport } from '@/hooks/composer/use-media-import';
import { usePostForm } from '@/hooks/composer/use-post-form';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCanOfferOriginalSound, selectHasDraftContent } from '@/store/slices/post-draft';
import { selectAreUploadsRestored, selectUpload } from '@/store/slices/uploads';
import { deletePostDraft } from '@/store/thunks/post-draft';
import { AudienceRow } from './audience-row';
import { DraftMedia } from './draft-media';
import { DraftSound } from './draft-sound';

function DiscardButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await dispatch(deletePostDraft());
  }

  if (!useAppSelector(selectHasDraftContent)) return null;
  return <IconButton icon="trash-outline" label={t('composer.discard')} onPress={discardDraft} />;
}

function ComposerForm() {
  const { t } = useTranslation();
  const { control, submit } = usePostForm();
  const mediaImport = useMediaImport();
  const canOfferOriginalSound = useAppSelector(selectCanOfferOriginalSound);

  return (
    <Screen
      title={t('composer.title')}
      actions={<DiscardButton />}
      isScrollable
      footer={
        <Button
          icon="paper-plane-outline"
          label={t('composer.post')}
          isDisabled={mediaImport.isImporting}
          onPress={submit}
        />
      }
    >
      <DraftMedia {...mediaImport} />
      <TextField
        control={control}
        name="caption"
        label={t('composer.caption')}
        placeholder={t('composer.captionPlaceholder')}
        maxCharacters={MAX_CAPTION_LENGTH}
        multiline
      />
      <DraftSound />
      <Section>
        <AudienceRow />
        {canOfferOriginalSound && (
          <SwitchField
            control={control}
            name="allowsOriginalSound"
            icon="disc-outline"
            label={t('composer.allowOriginalSound')}
            hint={t('composer.allowOriginalSoundHint')}
          />
        )}
      </Section>
    </Screen>
  );
}

export function ComposerScreen() {
  const isRestored = useAppSelector(selectAreUploadsRestored);
  const isSubmitted = useAppSelector((state) => selectUpload(state) !== null);
  if (!isRestored) return null;
  return isSubmitted ? <Redirect href="/posts/upload" /> : <ComposerForm />;
}
