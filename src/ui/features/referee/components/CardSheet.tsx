import { formatClock } from '@domain/match/matchClock';
import type { LocalMatch, MatchState } from '@domain/match/matchState';
import { AppText } from '@ui/shared/components/AppText';
import { ErrorBanner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { Sheet } from '@ui/shared/components/Sheet';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCardForm } from '../hooks/useCardForm';
import { describePlayer } from '../matchText';
import { CardTeamField } from './CardFields';
import { CardColourField, CardPlayerFields } from './CardFields';

interface CardSheetProps {
  match: LocalMatch;
  state: MatchState;
  onClose: () => void;
}

export function CardSheet({ match, state, onClose }: CardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, clockMs, card, offersRed, submission } = useCardForm(match, state, onClose);
  const colour = t(
    `referee.card.colours.${useWatch({ control, name: 'cardColour' })}`,
  ).toLowerCase();

  if (card && offersRed) {
    return (
      <Sheet
        title={t('referee.card.secondTitle', { colour })}
        onClose={onClose}
        footer={
          <>
            <ErrorBanner message={submission.errorText} />
            <Button
              label={t('referee.card.addRed')}
              variant="danger"
              isLarge
              onPress={() => submission.run({ ...card, cardColour: 'red' })}
            />
            <Button label={t('referee.card.noRed')} variant="outline" onPress={onClose} />
          </>
        }
      >
        <AppText>
          {t('referee.card.secondMessage', { colour, player: describePlayer(match, card) })}
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('referee.card.title', { clock: formatClock(clockMs) })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={submission.errorText} />
          <Button
            label={t('referee.card.record', { colour })}
            isLarge
            isDisabled={!card}
            onPress={() => card && submission.run(card)}
          />
        </>
      }
      header={
        <>
          <CardColourField
            control={control}
            hasBlue={match.temporaryDismissalMinutes !== undefined}
          />
          <CardTeamField control={control} match={match} />
        </>
      }
    >
      <CardPlayerFields control={control} match={match} />
    </Sheet>
  );
}
