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

export interface Clock {
  getWallTimeMs(): number;
}

/** Hands content to other apps. */
export interface Sharing {
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  clock: Clock;
  sharing: Sharing;
}
