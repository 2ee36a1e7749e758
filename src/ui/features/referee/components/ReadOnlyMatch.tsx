import { isSameMatch } from '@data/matchEventLog/matchLog';
import { toLoggedFixture } from '@domain/match/localMatch';
import { computeMatchState, type LocalMatch } from '@domain/match/matchState';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { HeroMatchup } from '@ui/features/fixtures/components/HeroMatchup';
import { Banner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { ListGroup } from '@ui/shared/components/Card';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { Hero } from '@ui/shared/components/Hero';
import { ListRow } from '@ui/shared/components/ListRow';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { describeErrorCode } from '@ui/shared/i18n/describeError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describePublicLog } from '../matchText';
import { EventLog } from './EventLog';

export function ReadOnlyMatch({
  match,
  refusalCode,
}: {
  match: LocalMatch;
  refusalCode: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { matchLog } = useRuntime();
  const { shareText } = useSharing();
  const removal = useDisclosure();
  const { status } = match.fixture;
  const reason =
    status === 'postponed' || status === 'cancelled'
      ? t(`referee.readOnly.${status}`)
      : describeErrorCode(refusalCode);
  const removeMatch = async (): Promise<void> => {
    await matchLog.deleteMatches(stored => isSameMatch(stored, match));
    navigation.goBack();
  };
  return (
    <ScrollBody>
      <Banner
        tone="danger"
        icon="lock"
        message={`${reason} ${t('referee.readOnly.explanation')}`}
      />
      <Hero variant="card">
        <HeroMatchup fixture={toLoggedFixture(match)} />
      </Hero>
      {match.events.length > 0 && (
        <>
          <Button
            label={t('referee.readOnly.share')}
            icon="share-variant"
            onPress={() => shareText(describePublicLog(match))}
          />
          <EventLog match={match} state={computeMatchState(match.events)} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="delete-outline"
          title={t('referee.readOnly.remove')}
          isDestructive
          trailing={null}
          onPress={removal.open}
        />
      </ListGroup>
      {removal.isOpen && (
        <ConfirmSheet
          title={t('referee.readOnly.removeTitle')}
          message={t('referee.readOnly.removeMessage')}
          confirmLabel={t('referee.readOnly.remove')}
          onConfirm={removeMatch}
          onClose={removal.close}
        />
      )}
    </ScrollBody>
  );
}
