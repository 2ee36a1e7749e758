import type { Answer, Fixture, SquadMember } from '@apiTypes';

import { countDaysUntil } from './time';

export const ANSWERS: readonly Answer[] = ['yes', 'no', 'maybe'];

export type Reply = Answer | 'noReply';

export type FixtureSummary = Pick<Fixture, 'id' | 'startsAt' | 'status'>;

export function isAvailabilityOpen(fixture: FixtureSummary, nowMs: number): boolean {
  return fixture.status === 'scheduled' && nowMs < Date.parse(fixture.startsAt);
}

export function getAvailabilityKey(fixtureId: string, personId: string): string {
  return `${fixtureId}/${personId}`;
}

export function countReplies(members: SquadMember[]): Record<Reply, number> {
  const counts = { yes: 0, no: 0, maybe: 0, noReply: 0 };
  for (const member of members) {
    counts[member.answer ?? 'noReply'] += 1;
  }
  return counts;
}

const TO_ANSWER_DAY_COUNT = 14;

export function isAnswerDue(fixture: FixtureSummary, nowMs: number): boolean {
  return (
    isAvailabilityOpen(fixture, nowMs) &&
    countDaysUntil(fixture.startsAt, nowMs) <= TO_ANSWER_DAY_COUNT
  );
}
