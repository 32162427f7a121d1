import type { Typist } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@/lib/chats/outbox';
import { rootReducer, type RootState } from '../root-reducer';

interface ChatsState {
  outbox: OutboxEntry[];
  histories: Partial<Record<string, Message[]>>;
  typists: Partial<Record<string, Typist>>;
}

const initialState: ChatsState = { outbox: [], histories: {}, typists: {} };

const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    outboxChanged(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.outbox = payload;
    },
    historyChanged(state, { payload }: PayloadAction<{ threadId: string; messages?: Message[] }>) {
      state.histories[payload.threadId] = payload.messages;
    },
    typingStarted(state, { payload }: PayloadAction<Typist>) {
      state.typists[payload.threadId] = payload;
    },
    typingEnded(state, { payload: threadId }: PayloadAction<string>) {
      delete state.typists[threadId];
    },
  },
  selectors: {
    selectOutbox: (state) => state.outbox,
    selectMessages: (state, threadId: string) => state.histories[threadId],
    selectTypistName: (state, threadId: string) => state.typists[threadId]?.displayName,
  },
}).injectInto(rootReducer);

export const { outboxChanged, historyChanged, typingStarted, typingEnded } = chatsSlice.actions;
export const { selectOutbox, selectMessages, selectTypistName } = chatsSlice.getSelectors(
  (state: RootState & { chats?: ChatsState }) => state.chats ?? initialState,
);
