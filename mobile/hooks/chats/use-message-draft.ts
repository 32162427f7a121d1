import { sendTypingEvent, type Thread } from '@eloba/contract/chats';
import { useEffect, useRef, useState } from 'react';
import { realtime } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';
import { buildUnsentKey } from '@/lib/storage/account-storage';
import { deleteRecord, readRecord, writeRecord } from '@/lib/storage/versioned-storage';
import { useAccount } from '../common/use-account';

const TYPING_INTERVAL_MS = 3000;

/** The text of a thread's input. It survives a restart, and editing it signals typing. */
export function useMessageDraft({ id: threadId, kind }: Thread) {
  const key = buildUnsentKey(useAccount().id, `drafts/chats/${threadId}`);
  const [text, setText] = useState<string>();
  const lastSignalTimeRef = useRef(0);

  useEffect(() => {
    readRecord<string>({ key }).then(
      (storedText) => setText((typedText) => typedText ?? storedText),
      getServices().reportError,
    );
  }, [key]);

  function signalTyping() {
    if (kind === 'city' || Date.now() - lastSignalTimeRef.current < TYPING_INTERVAL_MS) return;
    lastSignalTimeRef.current = Date.now();
    // A lost signal is stale by the time that it could be retried.
    realtime.send(sendTypingEvent, { threadId }).catch(() => {});
  }

  function changeText(nextText: string) {
    const isBlank = nextText.trim() === '';
    setText(nextText);
    const saving = isBlank ? deleteRecord({ key }) : writeRecord({ key }, nextText);
    saving.catch(getServices().reportError);
    if (isBlank) lastSignalTimeRef.current = 0;
    else signalTyping();
  }

  return { text: text ?? '', changeText };
}
