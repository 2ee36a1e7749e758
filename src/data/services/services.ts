import type { Push } from '@apiTypes';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and then on every change of network. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

interface MonotonicTime {
  /** Milliseconds since boot, sleep included. Comparable only between equal values of `bootId`. */
  monotonicMs: number;
  bootId: string;
}

export interface Clock {
  getWallTimeMs(): number;
  getMonotonicTime(): MonotonicTime;
}

/** Hands content to other apps. */
export interface Sharing {
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  queryRows<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Resolves after a durable commit. On a failure it rolls back and rejects. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

export interface Alarm {
  id: string;
  title: string;
  body: string;
  delayMs: number;
}

export interface AlarmService {
  /** Cancels every scheduled alarm, and schedules `alarms` as notifications that reach a locked phone. */
  replaceAlarms(alarms: Alarm[]): Promise<void>;
  vibrate(): void;
  /** False when the system would delay alarms until the user allows exact ones in settings. */
  canScheduleExactly(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface SocketListeners {
  onOpen(): void;
  onText(text: string): void;
  /** Also called when the connection fails. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type PushNotification = Push;

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Returns this installation's push token. */
  register(): Promise<string>;
  onMessage(listener: (notification: PushNotification) => void): Unsubscribe;
  /** Reports the link of each tapped notification once, including a tap that launched the app. */
  onOpen(listener: (link: string) => void): Unsubscribe;
  /** Shows a notification that arrived over the app's socket, and reports it to `onMessage`. */
  receiveNotification(notification: PushNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
}

/** The snapshot file that the home screen widgets read. Each call then reloads the widgets. */
export interface WidgetWriter {
  writeSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  clock: Clock;
  sharing: Sharing;
  alarms: AlarmService;
  push: PushService;
  widget: WidgetWriter;
  openDatabase(): Promise<SqlDatabase>;
  openSocket(url: string, protocols: string[], listeners: SocketListeners): Socket;
  setKeepAwake(isEnabled: boolean): void;
}
