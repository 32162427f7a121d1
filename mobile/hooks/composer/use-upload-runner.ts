import { useEffect, useEffectEvent } from 'react';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/connection';
import { selectIsUploadActive, selectUpload, uploadResumed } from '@/store/slices/uploads';
import { restorePostDraft } from '@/store/thunks/post-draft';
import { runUpload, type UploadOutcome } from '@/store/thunks/uploads';
import { useAccount } from '../common/use-account';

/** Runs the upload whichever screen is open, and resumes it at launch and on reconnection. */
export function useUploadRunner({ isStatusVisible }: { isStatusVisible: boolean }): void {
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;
  const isActive = useAppSelector(selectIsUploadActive);
  const canResume = useAppSelector(
    (state) => selectUpload(state)?.phase.name === 'waiting' && !selectIsOffline(state),
  );

  const showOutcome = useEffectEvent((outcome: UploadOutcome) => {
    if (outcome === 'live') showToast(i18n.t('composer.published'));
    if (outcome === 'failed' && !isStatusVisible) {
      showToast(i18n.t('composer.phases.failed.title'), 'error');
    }
  });

  useEffect(() => {
    void dispatch(restorePostDraft(accountId));
  }, [dispatch, accountId]);

  useEffect(() => {
    if (canResume) dispatch(uploadResumed());
  }, [dispatch, canResume]);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    void dispatch(runUpload(controller.signal)).then((outcome) => showOutcome(outcome));
    return () => controller.abort();
  }, [dispatch, isActive]);
}
