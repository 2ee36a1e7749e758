import { Emitter } from '@data/emitter';
import type {
  KeyValueStorage,
  PushNotification,
  PushPermission,
  PushService,
  Unsubscribe,
} from '@data/services/services';
import { v4 as createUuid } from 'uuid';

const TOKEN_KEY = 'dev:pushToken';

/** Records each notification, and lets a test open one. */
export class FakePushService implements PushService {
  notifications: PushNotification[] = [];
  permission: PushPermission = 'granted';
  private unreportedLink?: string;
  private openListener?: (link: string) => void;
  private readonly messages = new Emitter<PushNotification>();

  constructor(private readonly storage: KeyValueStorage) {}

  readonly onMessage = this.messages.subscribe;

  async register(): Promise<string> {
    const token = (await this.storage.getItem(TOKEN_KEY)) ?? createUuid();
    await this.storage.setItem(TOKEN_KEY, token);
    return token;
  }

  onOpen(listener: (link: string) => void): Unsubscribe {
    this.openListener = listener;
    if (this.unreportedLink !== undefined) {
      this.openLink(this.unreportedLink);
    }
    return () => {
      this.openListener = undefined;
    };
  }

  /** Simulates a tap on a notification. */
  openLink(link: string): void {
    this.unreportedLink = this.openListener ? undefined : link;
    this.openListener?.(link);
  }

  receiveNotification(notification: PushNotification): Promise<void> {
    this.notifications.push(notification);
    this.messages.emit(notification);
    return Promise.resolve();
  }

  dismissNotifications(): Promise<void> {
    this.notifications = [];
    return Promise.resolve();
  }

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.getPermission();
  }

  openSettings(): Promise<void> {
    this.permission = 'granted';
    return Promise.resolve();
  }
}
