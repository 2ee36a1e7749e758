import type { Alarm, AlarmService } from '@data/services/services';

export class FakeAlarmService implements AlarmService {
  scheduledAlarms: Alarm[] = [];
  vibrationCount = 0;
  isExactAllowed = true;

  replaceAlarms(alarms: Alarm[]): Promise<void> {
    this.scheduledAlarms = alarms;
    return Promise.resolve();
  }

  vibrate(): void {
    this.vibrationCount += 1;
  }

  canScheduleExactly(): Promise<boolean> {
    return Promise.resolve(this.isExactAllowed);
  }

  openSettings(): Promise<void> {
    this.isExactAllowed = true;
    return Promise.resolve();
  }
}
