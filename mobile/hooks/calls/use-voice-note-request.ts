import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { consumeVoiceNoteRequest } from '@/lib/calls/voice-note-request';

/** Calls `onRequest` when the member chooses a voice note after a call that did not connect. */
export function useVoiceNoteRequest(threadId: string, onRequest: () => void): void {
  const { voiceNote } = useLocalSearchParams<{ voiceNote?: string }>();
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (voiceNote && consumeVoiceNoteRequest(threadId)) handleRequest();
  }, [threadId, voiceNote]);
}
