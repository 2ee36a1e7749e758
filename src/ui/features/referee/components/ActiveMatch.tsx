import { readDeviceTime } from '@data/matchEventLog/matchLog';
import { getSquad, TEAMS } from '@domain/fixtures';
import type { MatchAction } from '@domain/match/matchActions';
import { computeMatchState, type LocalMatch } from '@domain/match/matchState';
import { ErrorBanner } from '@ui/shared/components/Banner';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { describeError } from '@ui/shared/i18n/describeError';
import { useTheme } from '@ui/shared/theme/theme';
import { SPACING } from '@ui/shared/theme/tokens';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlarmPermissionBanner } from './AlarmPermissionBanner';
import { ClockPanel } from './ClockPanel';
import { DismissalList } from './DismissalList';
import { EventLog } from './EventLog';
import { FullTimeSummary } from './FullTimeSummary';
import { MatchControls } from './MatchControls';
import { ScorePanel } from './ScorePanel';

/** Below this window height, the clock and scores shrink so that the goal buttons stay in view. */
const COMPACT_WINDOW_HEIGHT = 720;

export function ActiveMatch({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation();
  const { matchLog, services } = useRuntime();
  const { isWide, isLargeText } = useTheme();
  const { width, height } = useWindowDimensions();
  const [errorText, setErrorText] = useState<string>();
  const [undoToConfirm, setUndoToConfirm] = useState<MatchAction>();
  const state = useMemo(() => computeMatchState(match.events), [match.events]);
  const isCompact = height < COMPACT_WINDOW_HEIGHT || isLargeText;
  const hasEnded = state.phase === 'ended';

  const { userId, fixture } = match;
  const recordAction = (action: MatchAction): void => {
    matchLog.recordAction({ userId, fixture }, action, readDeviceTime(services.clock)).then(
      () => setErrorText(undefined),
      (error: unknown) => setErrorText(describeError(error)),
    );
  };
  const requestUndo = (undo: MatchAction): void =>
    hasEnded && undo.targetEventId === state.lastClockEvent?.id
      ? setUndoToConfirm(undo)
      : recordAction(undo);

  const summary = hasEnded ? (
    <FullTimeSummary match={match} />
  ) : (
    <ClockPanel match={match} state={state} isCompact={isCompact} />
  );
  const scoring = !hasEnded && (
    <>
      <Row align="stretch">
        {TEAMS.map(team => (
          <ScorePanel
            key={team}
            squad={getSquad(match.fixture, team)}
            team={team}
            state={state}
            isCompact={isCompact}
            onAction={recordAction}
          />
        ))}
      </Row>
      <DismissalList match={match} state={state} />
      {state.phase === 'notStarted' && <AlarmPermissionBanner />}
    </>
  );
  const eventLog = <EventLog match={match} state={state} onAction={requestUndo} />;
  const controls = !hasEnded && (
    <MatchControls match={match} state={state} onAction={recordAction} />
  );
  const hasTwoPanes = isWide || width > height;
  const isScoringBeside = hasTwoPanes && isCompact;
  const hasSharedFooter = hasTwoPanes && !isCompact;

  return (
    <>
      {errorText !== undefined && (
        <View style={styles.error}>
          <ErrorBanner message={errorText} />
        </View>
      )}
      <View style={[layoutStyles.fill, layoutStyles.row]}>
        <Column fill>
          <ScrollBody>
            {summary}
            {!isScoringBeside && scoring}
            {!hasTwoPanes && eventLog}
          </ScrollBody>
          {!hasSharedFooter && controls}
        </Column>
        {hasTwoPanes && (
          <Column fill>
            <ScrollBody>
              {isScoringBeside && scoring}
              {eventLog}
            </ScrollBody>
          </Column>
        )}
      </View>
      {hasSharedFooter && controls}
      {undoToConfirm && (
        <ConfirmSheet
          title={t('referee.confirmReopen.title')}
          message={t('referee.confirmReopen.message')}
          confirmLabel={t('referee.confirmReopen.confirm')}
          onConfirm={() => recordAction(undoToConfirm)}
          onClose={() => setUndoToConfirm(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
