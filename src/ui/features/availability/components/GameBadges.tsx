import type { Game } from '@apiTypes';
import { getFirstName } from '@domain/text';
import { Badge } from '@ui/shared/components/Badge';
import { useUser } from '@ui/shared/hooks/useProfile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface GameBadgesProps {
  game: Game;
  isOnHero?: boolean;
}

/** Whose game it is, and whether they are picked. */
export function GameBadges({ game: { person, selected }, isOnHero }: GameBadgesProps): ReactNode {
  const { t } = useTranslation();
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
