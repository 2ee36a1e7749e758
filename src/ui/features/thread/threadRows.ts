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

export function buildMessageRows(messages: Message[], userId: string | null): ThreadRow[] {
  return messages.map((message, index): ThreadRow => {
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
}
