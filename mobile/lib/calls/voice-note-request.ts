import { router } from 'expo-router';

// Kept in memory rather than in the route alone, so that a link cannot start the microphone.
let requestedThreadId: string | null = null;

/** Opens a thread and asks its composer to start recording. */
export function requestVoiceNote(threadId: string): void {
  requestedThreadId = threadId;
  router.navigate(`/chats/${threadId}?voiceNote=${Date.now()}`);
}

export function consumeVoiceNoteRequest(threadId: string): boolean {
  if (requestedThreadId !== threadId) return false;
  requestedThreadId = null;
  return true;
}
