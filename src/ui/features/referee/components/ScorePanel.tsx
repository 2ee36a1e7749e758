import type { SquadSummary, Team } from '@apiTypes';
import { findLatestGoal, isActionAllowed, type MatchAction } from '@domain/match/matchActions';
import type { MatchState } from '@domain/match/matchState';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Crest } from '@ui/shared/components/Crest';
import { IconButton } from '@ui/shared/components/IconButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ScorePanelProps {
  squad: SquadSummary;
  team: Team;
  state: MatchState;
  isCompact: boolean;
  onAction: (action: MatchAction) => void;
}

export function ScorePanel({
  squad,
  team,
  state,
  isCompact,
  onAction,
}: ScorePanelProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const latestGoalId = findLatestGoal(state, team)?.id;
  return (
    <Card style={styles.panel}>
      <Column
        accessible
        role="group"
        aria-label={`${squad.name}: ${state.score[team]}`}
        align="center"
        justify="space-between"
        style={styles.summary}
      >
        <Row justify="center" style={styles.name}>
          {!isLargeText && <Crest owner={squad} />}
          <AppText variant="compactLabel" align={isLargeText ? 'center' : undefined}>
            {squad.name}
          </AppText>
        </Row>
        <AppText variant={isCompact ? 'display' : 'scoreLarge'}>{state.score[team]}</AppText>
      </Column>
      <Row>
        <IconButton
          icon="minus"
          size={30}
          label={t('referee.removeGoal', squad)}
          isDisabled={latestGoalId === undefined}
          onPress={() => onAction({ type: 'undo', targetEventId: latestGoalId })}
          style={[styles.button, styles.minus]}
        />
        <IconButton
          icon="plus"
          size={38}
          color="onPrimary"
          label={t('referee.addGoal', squad)}
          isDisabled={!isActionAllowed(state, { type: 'goal' })}
          onPress={() => onAction({ type: 'goal', team })}
          style={[styles.button, styles.plus]}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { flex: 1, gap: 0, padding: SPACING.sm },
  summary: { flexGrow: 1 },
  name: { maxWidth: '100%' },
  button: {
    height: TOUCH_TARGET.large,
    minWidth: TOUCH_TARGET.large,
    borderRadius: RADIUS.control,
  },
  minus: {
    width: TOUCH_TARGET.large,
    minWidth: TOUCH_TARGET.standard,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  plus: { flex: 1, backgroundColor: colors.primary },
}));
