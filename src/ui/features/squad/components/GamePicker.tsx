import type { Squad, SquadFixture } from '@apiTypes';
import { formatTimestamp } from '@domain/time';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { IconLabel } from '@ui/shared/components/IconLabel';
import type { Option } from '@ui/shared/components/option';
import { OptionSheet } from '@ui/shared/components/OptionPicker';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface GamePickerProps {
  squad: Squad;
  fixture?: SquadFixture;
  onChange: (fixtureId: string) => void;
}

export function GamePicker({ squad, fixture, onChange }: GamePickerProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (!fixture) {
    return (
      <IconLabel icon="calendar-blank" color="textSecondary" label={t('availability.emptyTitle')} />
    );
  }
  const toOption = (game: SquadFixture): Option<string> => ({
    value: game.id,
    label: `${t('fixtures.versus')} ${game.opponentName}`,
    description: formatTimestamp(game.startsAt, 'dateAndTime'),
  });
  const { label, description } = toOption(fixture);
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${t('squad.chooseGame')}: ${label}, ${description}`}
        aria-expanded={sheet.isOpen}
        onPress={sheet.open}
      >
        <Row>
          <Column fill>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption">{description}</AppText>
          </Column>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet
          title={t('squad.chooseGame')}
          options={squad.upcomingFixtures.map(toOption)}
          value={fixture.id}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
