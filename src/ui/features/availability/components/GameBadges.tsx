import type { Game } from '@apiTypes';
import { getFirstName } from '@domain/text';
import { describeFixture } from '@ui/features/fixtures/fixtureText';
import { Badge } from '@ui/shared/components/Badge';
import { useUser } from '@ui/shared/hooks/useProfile';
import { t } from 'i18next';
import type { ReactNode } from 'react';

interface GameBadgesProps {
  game: Game;
  isOnHero?: boolean;
}

/** Whose game it is, and whether they are picked. */
export function GameBadges({ game: { person, selected }, isOnHero }: GameBadgesProps): ReactNode {
  const isParent = useUser()?.roles.includes('parent');
  const tone = isOnHero ? 'onHero' : 'positive';
  return (
    <>
      {person.kind === 'child' && (
        <Badge tone={tone} icon="human-child" label={getFirstName(person.name)} />
      )}
      {person.kind === 'user' && isParent && !isOnHero && (
        <Badge tone="neutral" label={t('availability.you')} />
      )}
      {selected && <Badge tone={tone} icon="star" label={t('availability.picked')} />}
    </>
  );
}

/** The fixture and its badges as one sentence, for screen readers. */
export function describeGame({ fixture, person, selected }: Game): string {
  return [
    describeFixture(fixture),
    person.kind === 'child' && person.name,
    selected && t('availability.picked'),
  ]
    .filter(Boolean)
    .join(', ');
}
