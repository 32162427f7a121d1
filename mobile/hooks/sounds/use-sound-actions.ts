import type { Sound } from '@eloba/contract/sounds';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/lib/confirmation';
import { stopClip } from '@/lib/playback/clip-player';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { showErrorToast } from '@/lib/toast';
import { useSetSoundSavedMutation, useWithdrawSoundMutation } from '@/store/api/sounds-api';

export function useSoundActions(sound: Sound) {
  const { t } = useTranslation();
  const [setSoundSaved] = useSetSoundSavedMutation();
  const [sendWithdrawal] = useWithdrawSoundMutation();

  async function toggleSaved(): Promise<void> {
    const { error } = await setSoundSaved({ id: sound.id, isSaved: !sound.isSaved });
    if (error) showErrorToast(error);
  }

  /** Asks for confirmation, and returns true when the sound was withdrawn. */
  async function withdrawSound(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('sounds.withdrawTitle', { title: getSoundTitle(sound) }),
      message: t('sounds.withdrawMessage'),
      confirmLabel: t('sounds.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    stopClip();
    const { error } = await sendWithdrawal(sound.id);
    if (error) showErrorToast(error);
    return !error;
  }

  return { toggleSaved, withdrawSound };
}
