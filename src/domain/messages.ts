import type { Message } from '@apiTypes';

export const MAX_MESSAGE_LENGTH = 1000;

/** A link ends before trailing punctuation. */
const LINK_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?'")\]])/i;

interface TextSegment {
  text: string;
  isLink: boolean;
}

export function splitLinks(text: string): TextSegment[] {
  // split puts each captured link at an odd index.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}

/** Searches from the end, where most changes are. */
function countMessagesBefore(messages: Message[], position: number): number {
  let count = messages.length;
  while (count > 0 && (messages[count - 1]?.position ?? 0) >= position) {
    count -= 1;
  }
  return count;
}

/** Returns both lists as one, by position, with the latest version of each message. With nothing new, it returns `stored`. */
export function mergeMessages(stored: Message[], received: Message[]): Message[] {
  const merged = stored.slice();
  let hasChanged = false;
  for (const message of received) {
    const index = countMessagesBefore(merged, message.position);
    const earlierVersion = merged[index]?.id === message.id ? merged[index] : undefined;
    if (message.sequence > (earlierVersion?.sequence ?? 0)) {
      merged.splice(index, earlierVersion ? 1 : 0, message);
      hasChanged = true;
    }
  }
  return hasChanged ? merged : stored;
}
