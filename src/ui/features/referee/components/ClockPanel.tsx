import { formatClock, getHalfEndMs } from '@domain/match/matchClock';
import type { MatchDetails, MatchState } from '@domain/match/matchState';
import { MINUTE_MS } from '@domain/time';
import { AppText } from '@ui/shared/components/AppText';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS, SPACING } from '@ui/shared/theme/tokens';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMatchClock } from '../hooks/useMatchClock';

interface ClockPanelProps {
  match: MatchDetails;
  state: MatchState;
  isCompact: boolean;
}

function describePhase(state: MatchState, isAddedTime: boolean): string {
  if (state.phase !== 'running' && state.phase !== 'paused') {
    return t(state.phase === 'halfTime' ? 'referee.events.halftime' : 'referee.clock.ready');
  }
  const half = t(state.secondHalf ? 'referee.clock.secondHalf' : 'referee.clock.firstHalf');
  return `${half} · ${t(`referee.clock.${isAddedTime ? 'addedTime' : state.phase}`)}`;
}

export function ClockPanel({ match, state, isCompact }: ClockPanelProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { clockMs, usesWallTime } = useMatchClock(state);
  const remainingMs = getHalfEndMs(state, match.halfLengthMinutes) - clockMs;
  const progress = Math.min(1, 1 - remainingMs / (match.halfLengthMinutes * MINUTE_MS));
  const isRunning = state.phase === 'running';
  const accent = isRunning && remainingMs > 0 ? 'heroYes' : 'heroMaybe';
  const clockText = formatClock(clockMs);
  return (
    <View style={styles.panel}>
      <AppText variant="overline" color={accent} align="center">
        {describePhase(state, isRunning && remainingMs <= 0)}
      </AppText>
      <AppText
        role="timer"
        variant={isCompact || clockText.length > '00:00'.length ? 'clockCompact' : 'clock'}
        color="onHero"
        align="center"
      >
        {clockText}
      </AppText>
      <View style={styles.track}>
        <View style={{ flex: progress, backgroundColor: colors[accent] }} />
      </View>
      {usesWallTime && (
        <AppText variant="caption" color="heroMaybe" align="center">
          {t('referee.clock.wallTime')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.clockPanel,
  },
  track: {
    flexDirection: 'row',
    height: 6,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.clockTrack,
  },
}));
