import type { Message } from '@apiTypes';
import { selectSignedInUserId } from '@data/store/sessionSlice';
import { useAppSelector, useQueueItems, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useMemo } from 'react';

import type { ThreadRow } from '../threadRows';

/** Returns the messages, then the user's queued posts that are not among them yet. */
export function useThreadRows(squadId: string, messages: Message[]): ThreadRow[] {
  const userId = useAppSelector(selectSignedInUserId);
  const queuedPosts = useQueueItems(useRuntime().queues.posts);
  const storedClientIds = useMemo(
    () =>
      new Set(
        messages
          .filter(message => message.authorUserId === userId)
          .map(message => message.clientId),
      ),
    [messages, userId],
  );

  return [
    ...messages,
    ...queuedPosts.filter(post => post.squadId === squadId && !storedClientIds.has(post.clientId)),
  ];
}
