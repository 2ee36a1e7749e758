import type { Squad, SquadFixture } from '@apiTypes';
import { useRemindSquadMutation } from '@data/api/availabilityApi';
import { isAvailabilityOpen } from '@domain/availability';
import { formatDeviceTime, HOUR_MS } from '@domain/time';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { useAction } from '@ui/shared/hooks/useAction';
import { useNow } from '@ui/shared/hooks/useNow';
import { useUser } from '@ui/shared/hooks/useProfile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MIN_REMINDER_INTERVAL_MS = 12 * HOUR_MS;

export function RemindButton({
  squad,
  fixture,
}: {
  squad: Squad;
  fixture: SquadFixture;
}): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const user = useUser();
  const [remindSquad, { fulfilledTimeStamp }] = useRemindSquadMutation();
  const reminder = useAction(() =>
    remindSquad({ squadId: squad.id, fixtureId: fixture.id }).unwrap(),
  );

  const ownPersonIds = [user?.id, ...(user?.children.map(child => child.id) ?? [])];
  const count = squad.members.filter(
    member => !member.answer && !ownPersonIds.includes(member.person.id),
  ).length;
  const sentAtMs =
    fulfilledTimeStamp ?? (squad.lastReminderAt ? Date.parse(squad.lastReminderAt) : undefined);
  const isRateLimited = sentAtMs !== undefined && nowMs < sentAtMs + MIN_REMINDER_INTERVAL_MS;
  return (
    <>
      {count > 0 && !isRateLimited && isAvailabilityOpen(fixture, nowMs) && (
        <Button
          label={t('squad.remind', { count })}
          icon="bell-ring"
          variant="tonal"
          isBusy={reminder.isRunning}
          onPress={reminder.run}
        />
      )}
      {sentAtMs !== undefined && (
        <AppText variant="caption" align="center">
          {t(isRateLimited && count > 0 ? 'squad.remindedRecently' : 'squad.reminded', {
            time: formatDeviceTime(sentAtMs, nowMs),
          })}
        </AppText>
      )}
      <FieldError message={reminder.errorText} />
    </>
  );
}
