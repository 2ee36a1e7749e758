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

/** Returns both lists as one, by position, with the latest version of each message. */
export function mergeMessages(stored: Message[], received: Message[]): Message[] {
  const messagesById = new Map(stored.map(message => [message.id, message]));
  for (const message of received) {
    if (message.sequence > (messagesById.get(message.id)?.sequence ?? 0)) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((a, b) => a.position - b.position);
}
