import type { Message, MessageDraft, MessagePage, ReadMarker, SquadRef } from '@apiTypes';
import { mergeMessages } from '@domain/messages';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { sessionCleared } from './sessionSlice';

const MAX_PERSISTED_MESSAGES_PER_THREAD = 100;
const MAX_PERSISTED_MESSAGES = 300;

export interface CachedThread {
  messages: Message[];
  /** Every change up to this sequence has been applied. */
  sequence: number;
  readPosition: number;
  hasOlder: boolean;
}

export type QueuedPost = Required<MessageDraft>;

interface RefusedPost extends QueuedPost {
  errorCode: string;
}

interface ThreadsState {
  bySquadId: Record<string, CachedThread>;
  drafts: Record<string, string>;
  refusedPosts: RefusedPost[];
}

type PageAction = PayloadAction<{ squadId: string; page: MessagePage }>;

const initialState: ThreadsState = { bySquadId: {}, drafts: {}, refusedPosts: [] };

/** Ignores a change to a message that is older than the loaded ones, which would leave a gap. */
function applyChanges(thread: CachedThread, changes: Message[]): void {
  const { messages } = current(thread);
  const firstPosition = thread.hasOlder ? (messages[0]?.position ?? 0) : 0;
  thread.messages = mergeMessages(
    messages,
    changes.filter(message => message.position >= firstPosition),
  );
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    latestPageReceived: (state, { payload: { squadId, page } }: PageAction) => {
      const { hasMore, ...thread } = page;
      state.bySquadId[squadId] = { ...thread, hasOlder: hasMore };
    },
    changesReceived: (state, { payload: { squadId, page } }: PageAction) => {
      const thread = state.bySquadId[squadId];
      if (thread) {
        applyChanges(thread, page.messages);
        thread.sequence = Math.max(thread.sequence, page.sequence);
        thread.readPosition = Math.max(thread.readPosition, page.readPosition);
      }
    },
    olderPageReceived: (state, { payload: { squadId, page } }: PageAction) => {
      const thread = state.bySquadId[squadId];
      if (thread) {
        thread.messages = mergeMessages(current(thread).messages, page.messages);
        thread.hasOlder = page.hasMore;
        // A change to these messages that arrived during the request was ignored.
        thread.sequence = Math.min(thread.sequence, page.sequence);
      }
    },
    messageReceived: (state, { payload: message }: PayloadAction<Message>) => {
      const thread = state.bySquadId[message.squadId];
      if (thread) {
        applyChanges(thread, [message]);
        if (message.sequence === thread.sequence + 1) {
          thread.sequence = message.sequence;
        }
      }
    },
    threadRead: (state, { payload }: PayloadAction<SquadRef & ReadMarker>) => {
      const thread = state.bySquadId[payload.squadId];
      if (thread) {
        thread.readPosition = Math.max(thread.readPosition, payload.position);
      }
    },
    threadsRestricted: (state, { payload: squadIds }: PayloadAction<string[]>) => {
      state.bySquadId = Object.fromEntries(
        Object.entries(state.bySquadId).filter(([squadId]) => squadIds.includes(squadId)),
      );
    },
    draftSaved: (state, { payload }: PayloadAction<{ squadId: string; text: string }>) => {
      state.drafts[payload.squadId] = payload.text;
    },
    postRefused: (state, { payload }: PayloadAction<RefusedPost>) => {
      state.refusedPosts = [
        ...state.refusedPosts.filter(post => post.clientId !== payload.clientId),
        payload,
      ];
    },
    refusedPostDiscarded: (state, { payload: clientId }: PayloadAction<string>) => {
      state.refusedPosts = state.refusedPosts.filter(post => post.clientId !== clientId);
    },
  },
  extraReducers: builder => builder.addCase(sessionCleared, () => initialState),
});

export const {
  latestPageReceived,
  changesReceived,
  olderPageReceived,
  messageReceived,
  threadRead,
  threadsRestricted,
  draftSaved,
  postRefused,
  refusedPostDiscarded,
} = threadsSlice.actions;

export function toPersistedThreads(state: ThreadsState): ThreadsState {
  const entries = Object.entries(state.bySquadId);
  const limit = Math.min(
    MAX_PERSISTED_MESSAGES_PER_THREAD,
    Math.ceil(MAX_PERSISTED_MESSAGES / entries.length),
  );
  const trimThread = (thread: CachedThread): CachedThread =>
    thread.messages.length > limit
      ? { ...thread, messages: thread.messages.slice(-limit), hasOlder: true }
      : thread;
  return {
    ...state,
    bySquadId: Object.fromEntries(
      entries.map(([squadId, thread]) => [squadId, trimThread(thread)]),
    ),
  };
}
