import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/lib/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasDraftContent } from '@/store/slices/post-draft';
import {
  selectAreUploadsRestored,
  selectUpload,
  type UploadPhase,
  uploadResumed,
} from '@/store/slices/uploads';
import { cancelUpload, canRetryUpload } from '@/store/thunks/uploads';
import { UploadCard } from './upload-card';

const openFeed = () => router.dismissTo('/');

function UploadActions({ phase }: { phase: UploadPhase }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editDraft = () => dispatch(cancelUpload()).catch(showErrorToast);

  if (phase.name !== 'failed') {
    return (
      <>
        <Button label={t('composer.openFeed')} onPress={openFeed} />
        <Button variant="outline" label={t('composer.cancelUpload')} onPress={editDraft} />
      </>
    );
  }
  const canRetry = canRetryUpload(phase.error);
  return (
    <>
      {canRetry && (
        <Button
          icon="refresh"
          label={t('composer.retry')}
          onPress={() => dispatch(uploadResumed())}
        />
      )}
      <Button
        variant={canRetry ? 'outline' : 'primary'}
        label={t('composer.editPost')}
        onPress={editDraft}
      />
    </>
  );
}

export function UploadScreen() {
  const { t } = useTranslation();
  const upload = useAppSelector(selectUpload);
  const hasDraft = useAppSelector(selectHasDraftContent);
  const hasEnded = useAppSelector(selectAreUploadsRestored) && !upload;

  useFocusEffect(
    useCallback(() => {
      if (!hasEnded) return;
      // A cancelled upload leaves its draft; a published one does not.
      if (hasDraft) router.replace('/posts/new');
      else openFeed();
    }, [hasEnded, hasDraft]),
  );

  return (
    <Screen
      title={t('composer.title')}
      isScrollable
      footer={upload && <UploadActions phase={upload.phase} />}
    >
      {upload && <UploadCard upload={upload} />}
    </Screen>
  );
}
