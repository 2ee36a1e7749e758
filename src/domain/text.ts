const INITIAL_COUNT = 2;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  const firstCodePointsByLength = [0, 0x80, 0x800, 0x10000];
  return Array.from(text).reduce((byteCount, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return byteCount + firstCodePointsByLength.filter(first => codePoint >= first).length;
  }, 0);
}

/** Returns the first letters of the first two words, or the first two letters of a single word. */
export function getInitials(name: string): string {
  const words = name.split(/[\s&]+/).filter(Boolean);
  const letters =
    words.length > 1 ? words.map(word => Array.from(word)[0]) : Array.from(name.trim());
  return letters.slice(0, INITIAL_COUNT).join('').toUpperCase();
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function formatOrdinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][number % 10];
  return `${number}${suffix ?? 'th'}`;
}
