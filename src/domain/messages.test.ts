import { buildMessage } from '@dev/testing/builders';

import { mergeMessages, splitLinks } from './messages';

describe('splitLinks', () => {
  it.each([
    ['Map (https://example.org/a?b=1).', ['https://example.org/a?b=1']],
    ['http://a.example, HTTPS://b.example', ['http://a.example', 'HTTPS://b.example']],
    ['tel:123 wfsquad://me', []],
  ])('finds only the web links in %s', (text, expectedLinks) => {
    expect(
      splitLinks(text)
        .filter(segment => segment.isLink)
        .map(segment => segment.text),
    ).toEqual(expectedLinks);
  });
});

describe('mergeMessages', () => {
  const stored = [buildMessage(2), buildMessage(4, { sequence: 6 })];

  it('inserts messages by position', () => {
    const merged = mergeMessages(stored, [buildMessage(5), buildMessage(1), buildMessage(3)]);

    expect(merged.map(message => message.position)).toEqual([1, 2, 3, 4, 5]);
  });

  it('replaces a message with its later version', () => {
    const removed = buildMessage(2, { sequence: 7, deleted: true });

    expect(mergeMessages(stored, [removed])).toEqual([removed, stored[1]]);
  });

  it('returns the stored list for a repeated or earlier version', () => {
    expect(mergeMessages(stored, [buildMessage(2), buildMessage(4)])).toBe(stored);
  });
});
