import type { UserSquad } from '@apiTypes';

export function describeSquadGrade({
  gradeName,
  season,
}: Pick<UserSquad, 'gradeName' | 'season'>): string {
  return `${gradeName} · ${season}`;
}
