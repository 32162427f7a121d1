import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { startChatSync } from '@/store/thunks/chat-events';

export function ChatsRuntime() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startChatSync()), [dispatch]);
  return null;
}
