import type { Message } from '@apiTypes';
import type { QueuedPost } from '@data/store/threadsSlice';
import { getDatePart, MINUTE_MS } from '@domain/time';

/** Messages of one author within this time form a group, with one name and one avatar. */
const GROUP_GAP_MS = 10 * MINUTE_MS;

export type ThreadRow = Message | QueuedPost;

export function isMessage(row: ThreadRow): row is Message {
  return 'id' in row;
}

/** A post keeps its key when the server acknowledges it. */
export function getRowKey(row: ThreadRow, userId: string | null): string {
  return isMessage(row) && row.authorUserId !== userId ? row.id : row.clientId;
}

export function isSameDay(a: Message, b: Message): boolean {
  return getDatePart(a.createdAt) === getDatePart(b.createdAt);
}

export function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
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
