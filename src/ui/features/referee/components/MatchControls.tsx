import { KICK_OFF_TOLERANCE_MS } from '@domain/fixtures';
import { toLoggedFixture } from '@domain/match/localMatch';
import { isActionAllowed, type MatchAction } from '@domain/match/matchActions';
import type { LocalMatch, MatchState } from '@domain/match/matchState';
import { formatTimestamp } from '@domain/time';
import { describeMatchup } from '@ui/features/fixtures/fixtureText';
import { Button } from '@ui/shared/components/Button';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { createStylesHook } from '@ui/shared/theme/theme';
import { SPACING } from '@ui/shared/theme/tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSheet } from './CardSheet';

interface MatchControlsProps {
  match: LocalMatch;
  state: MatchState;
  onAction: (action: MatchAction) => void;
}

export function MatchControls({ match, state, onAction }: MatchControlsProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<'start' | 'end' | 'card'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { fixture } = match;

  const startMatch = (): void => {
    if (Math.abs(clock.getWallTimeMs() - Date.parse(fixture.startsAt)) > KICK_OFF_TOLERANCE_MS) {
      setOpenSheet('start');
    } else {
      onAction({ type: 'start' });
    }
  };
  const renderClockButton = (): ReactNode => {
    const shared = { isLarge: true, style: layoutStyles.fill };
    if (state.phase === 'notStarted') {
      return (
        <Button {...shared} label={t('referee.controls.start')} icon="play" onPress={startMatch} />
      );
    }
    if (state.phase === 'running') {
      return (
        <Button
          {...shared}
          label={t('referee.controls.pause')}
          icon="pause"
          variant="inverse"
          onPress={() => onAction({ type: 'pause' })}
        />
      );
    }
    return (
      <Button
        {...shared}
        label={t(
          state.phase === 'halfTime' ? 'referee.clock.secondHalf' : 'referee.controls.resume',
        )}
        icon="play"
        onPress={() => onAction({ type: 'resume' })}
      />
    );
  };

  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <Row align="stretch">
        {renderClockButton()}
        <Button
          label={t('referee.events.card')}
          icon="cards"
          variant="card"
          isLarge
          isDisabled={!isActionAllowed(state, { type: 'card' })}
          onPress={() => setOpenSheet('card')}
          style={layoutStyles.fill}
        />
      </Row>
      <Row align="stretch">
        <Button
          label={t('referee.events.halftime')}
          variant="outline"
          isCompact
          isDisabled={!isActionAllowed(state, { type: 'halftime' })}
          onPress={() => onAction({ type: 'halftime' })}
          style={layoutStyles.fill}
        />
        <Button
          label={t('referee.controls.end')}
          icon="flag-checkered"
          variant="outline"
          isCompact
          isDisabled={!isActionAllowed(state, { type: 'end' })}
          onPress={() => setOpenSheet('end')}
          style={layoutStyles.fill}
        />
      </Row>
      {openSheet === 'card' && <CardSheet match={match} state={state} onClose={closeSheet} />}
      {openSheet === 'start' && (
        <ConfirmSheet
          title={t('referee.confirmStart.title')}
          message={t('referee.confirmStart.message', {
            matchup: describeMatchup(fixture),
            kickOff: formatTimestamp(fixture.startsAt, 'dateAndTime'),
          })}
          confirmLabel={t('referee.confirmStart.confirm')}
          variant="primary"
          onConfirm={() => onAction({ type: 'start' })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'end' && (
        <ConfirmSheet
          title={t('referee.confirmEnd.title')}
          message={t('referee.confirmEnd.message', {
            matchup: describeMatchup(toLoggedFixture(match)),
          })}
          confirmLabel={t('referee.confirmEnd.confirm')}
          variant="inverse"
          onConfirm={() => onAction({ type: 'end' })}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
