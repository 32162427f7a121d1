import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '@/lib/toast';
import { postFormSchema } from '@/schema/post.schema';
import type { RootState } from '@/store/root-reducer';
import {
  draftSoundChosen,
  postDraftChanged,
  selectHasDraftContent,
  selectPostDraft,
} from '@/store/slices/post-draft';
import { uploadStarted } from '@/store/slices/uploads';
import { useZodForm } from '../common/use-zod-form';

/** Opens the draft with the route's sound and group, and mirrors the form's fields to it. */
export function usePostForm() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore<RootState>();
  const { soundId, groupId } = useLocalSearchParams<{ soundId?: string; groupId?: string }>();
  const { caption, allowsOriginalSound } = selectPostDraft(getState());

  const postForm = useZodForm(postFormSchema, { caption, allowsOriginalSound }, async () => {
    if (selectPostDraft(getState()).files.length > 0) {
      dispatch(uploadStarted({ clientId: randomUUID() }));
    } else {
      showToast(t('composer.mediaRequired'), 'error');
    }
  });

  useEffect(() => {
    if (!selectHasDraftContent(getState()))
      dispatch(postDraftChanged({ soundId: null, soundStartSec: 0, groupId: null }));
    if (soundId) dispatch(draftSoundChosen(soundId));
    if (groupId) dispatch(postDraftChanged({ groupId }));
  }, [dispatch, getState, soundId, groupId]);

  const { subscribe } = postForm.form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(postDraftChanged(values)),
      }),
    [dispatch, subscribe],
  );

  return postForm;
}
