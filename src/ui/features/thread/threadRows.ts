import type { Message } from '@apiTypes';
import type { QueuedPost } from '@data/store/threadsSlice';
import { getDatePart, MINUTE_MS } from '@domain/time';

/** Messages of one author within this time form a group, with one name and one avatar. */
const GROUP_GAP_MS = 10 * MINUTE_MS;

export type ThreadRow = { key: string } & (
  | {
      kind: 'message';
      message: Message;
      startsDay: boolean;
      startsGroup: boolean;
      endsGroup: boolean;
    }
  | { kind: 'queued'; post: QueuedPost }
);

function isSameDay(a: Message, b: Message): boolean {
  return getDatePart(a.createdAt) === getDatePart(b.createdAt);
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (
    !earlier ||
    !later ||
    earlier.deleted ||
    later.deleted ||
    earlier.authorUserId !== later.authorUserId
  ) {
    return false;
  }
  return (
    isSameDay(earlier, later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < GROUP_GAP_MS
  );
}

/** Returns the messages, then the user's queued posts that are not among them yet. */
export function buildThreadRows(
  messages: Message[],
  queuedPosts: QueuedPost[],
  userId: string | null,
): ThreadRow[] {
  const rows = messages.map((message, index): ThreadRow => {
    const previous = messages[index - 1];
    return {
      kind: 'message',
      // A post keeps its row when the server acknowledges it.
      key: message.authorUserId === userId ? message.clientId : message.id,
      message,
      startsDay: !previous || !isSameDay(previous, message),
      startsGroup: !isSameGroup(previous, message),
      endsGroup: !isSameGroup(message, messages[index + 1]),
    };
  });
  const unacknowledged = queuedPosts.filter(post => !rows.some(row => row.key === post.clientId));
  return [
    ...rows,
    ...unacknowledged.map((post): ThreadRow => ({ kind: 'queued', key: post.clientId, post })),
  ];
}
