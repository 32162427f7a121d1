import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { type AppErrorCode, translateError } from '@/lib/api/app-error';
import { hangUpCall, startCall } from '@/lib/calls/call-commands';
import type { CallState, UnsuccessfulOutcome } from '@/lib/calls/call-state';
import { requestVoiceNote } from '@/lib/calls/voice-note-request';
import { CallIdentity } from './call-identity';
import { CloseCallButton } from './close-call-button';

/** After these refusals, calling again would not help. */
const FINAL_ERROR_CODES: AppErrorCode[] = [
  'blocked',
  'not_found',
  'call_not_allowed',
  'call_chat_not_accepted',
];

interface CallOutcomeProps {
  call: CallState;
  outcome: UnsuccessfulOutcome;
  errorCode?: AppErrorCode;
}

export function CallOutcome({ call: { chat, mode }, outcome, errorCode }: CallOutcomeProps) {
  const { t } = useTranslation();

  function recordVoiceNote() {
    hangUpCall();
    requestVoiceNote(chat.threadId);
  }

  return (
    <>
      <CloseCallButton />
      <CallIdentity chat={chat}>
        <Text role="alert" variant="rowTitle" tone="warning" className="text-center">
          {t(`calls.outcome.${errorCode ? 'refused' : outcome}`)}
        </Text>
        <Text tone="muted" className="max-w-[330px] text-center">
          {errorCode
            ? translateError({ code: errorCode })
            : t(outcome === 'failed' ? 'calls.weakConnectionHint' : 'calls.voiceNoteHint')}
        </Text>
      </CallIdentity>
      <View className="gap-2 px-gutter pb-4">
        {errorCode && FINAL_ERROR_CODES.includes(errorCode) ? (
          <Button label={t('common.back')} onPress={hangUpCall} />
        ) : (
          <>
            <Button label={t('calls.sendVoiceNote')} icon="mic-outline" onPress={recordVoiceNote} />
            <Button
              label={t('calls.callAgain')}
              icon="refresh"
              variant="outline"
              onPress={() => startCall(chat, mode)}
            />
          </>
        )}
      </View>
    </>
  );
}
