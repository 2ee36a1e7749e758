import { downloadMatch } from '@data/matchEventLog/matchDownload';
import { toLoggedFixture } from '@domain/match/localMatch';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { StatusBadge } from '@ui/features/fixtures/components/StatusBadge';
import {
  describeFixture,
  describeMatchup,
  describeTimeAndVenue,
} from '@ui/features/fixtures/fixtureText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { DatedSummary } from '@ui/shared/components/DatedSummary';
import { FieldError } from '@ui/shared/components/FieldError';
import { Touchable } from '@ui/shared/components/Touchable';
import { useAction } from '@ui/shared/hooks/useAction';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '../hooks/useAssignments';
import { SyncBadge } from './SyncBadge';

export function AssignmentCard({ fixture, match }: Assignment): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const download = useAction(() => downloadMatch(runtime, fixture.id));
  const shownFixture = match ? toLoggedFixture(match) : fixture;
  return (
    <Card>
      <Touchable
        role="button"
        aria-label={describeFixture(shownFixture)}
        onPress={() => navigation.navigate('Match', { fixtureId: fixture.id })}
      >
        <DatedSummary
          timestamp={fixture.startsAt}
          title={describeMatchup(shownFixture)}
          subtitle={describeTimeAndVenue(fixture)}
        >
          {(fixture.status === 'postponed' || fixture.status === 'cancelled') && (
            <StatusBadge fixture={fixture} />
          )}
          {match && <SyncBadge match={match} />}
        </DatedSummary>
      </Touchable>
      {!match && (
        <Button
          label={t('referee.download')}
          variant="tonal"
          icon="download"
          isBusy={download.isRunning}
          onPress={download.run}
        />
      )}
      {!match && <FieldError message={download.errorText} />}
    </Card>
  );
}
