import type { CardColour } from '@apiTypes';
import { getSquad, TEAMS } from '@domain/fixtures';
import { getRoster } from '@domain/match/localMatch';
import { computeMatchState, type LocalMatch } from '@domain/match/matchState';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Button } from '@ui/shared/components/Button';
import { CardSymbol } from '@ui/shared/components/CardSymbol';
import type { Option } from '@ui/shared/components/option';
import { OptionList } from '@ui/shared/components/OptionPicker';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { TextField } from '@ui/shared/forms/TextField';
import { createStylesHook } from '@ui/shared/theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type CardValues, UNKNOWN_PLAYER_ID } from '../hooks/useCardForm';
import { describeRosterPlayer } from '../matchText';

export function CardColourField({
  control,
  hasBlue,
}: {
  control: Control<CardValues>;
  hasBlue: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'cardColour' });
  const colours: CardColour[] = hasBlue ? ['yellow', 'blue', 'red'] : ['yellow', 'red'];
  return (
    <Row wrap role="radiogroup" aria-label={t('referee.events.card')}>
      {colours.map(colour => {
        const label = t(`referee.card.colours.${colour}`);
        return (
          <Touchable
            key={colour}
            role="radio"
            aria-label={label}
            aria-checked={colour === field.value}
            onPress={() => field.onChange(colour)}
            style={[styles.colour, colour === field.value && styles.selectedColour]}
          >
            <CardSymbol colour={colour} size={28} />
            <AppText variant="compactLabel">{label}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface MatchFieldProps {
  control: Control<CardValues>;
  match: LocalMatch;
}

export function CardTeamField({ control, match }: MatchFieldProps): ReactNode {
  const { field } = useController({ control, name: 'team' });
  return (
    <SegmentedControl
      options={TEAMS.map(value => ({ value, label: getSquad(match.fixture, value).name }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function CardPlayerFields({ control, match }: MatchFieldProps): ReactNode {
  const { t } = useTranslation();
  const team = useWatch({ control, name: 'team' });
  const { field: playerField } = useController({ control, name: 'playerId' });
  const { standingEvents } = computeMatchState(match.events);
  const options: Option<string>[] = [
    {
      value: UNKNOWN_PLAYER_ID,
      label: t('referee.card.unknownPlayer'),
      description: t('referee.card.enterNumber'),
      leading: <Avatar name="#" />,
    },
    ...getRoster(match, team).map(player => ({
      value: player.person.id,
      label: player.person.name,
      description: describeRosterPlayer(standingEvents, player),
      leading: <Avatar name={player.person.name} />,
    })),
  ];
  return (
    <>
      {playerField.value === UNKNOWN_PLAYER_ID ? (
        <>
          <TextField
            control={control}
            name="shirtNumber"
            label={t('referee.card.shirtNumber')}
            variant="display"
            inputMode="numeric"
            maxLength={3}
            autoFocus
          />
          <Button
            label={t('referee.card.chooseFromRoster')}
            variant="text"
            onPress={() => playerField.onChange('')}
          />
        </>
      ) : (
        <OptionList
          title={t('referee.card.player')}
          options={options}
          value={playerField.value}
          onChange={playerField.onChange}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  colour: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
  },
  selectedColour: {
    paddingHorizontal: SPACING.sm,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.elevated,
  },
}));
