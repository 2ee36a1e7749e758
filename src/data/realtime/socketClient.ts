import type { ClientFrames, ServerFrames } from '@apiTypes';

import { REQUEST_TIMEOUT_MS } from '../api/baseQuery';
import { Emitter } from '../emitter';
import type { Services, Socket } from '../services/services';
import { computeRetryDelayMs } from '../sync/backoff';

const PROTOCOL = 'wfsquad.v1';
/** JavaScript sees no WebSocket ping frames, so the heartbeat is a frame of its own. */
const HEARTBEAT_INTERVAL_MS = 25_000;

export type ServerFrame = {
  [Type in keyof ServerFrames]-?: { type: Type; payload: NonNullable<ServerFrames[Type]> };
}[keyof ServerFrames];

export type SocketEvent = ServerFrame | { type: 'open' | 'close' };

/** Keeps one socket open while there is a token. */
export class SocketClient {
  private token: string | null = null;
  private socket?: Socket;
  private isOpen = false;
  private failureCount = 0;
  /** The one pending step: a connection timeout, a heartbeat, a heartbeat timeout or a reconnection. */
  private timer?: ReturnType<typeof setTimeout>;
  private readonly events = new Emitter<SocketEvent>();

  constructor(private readonly services: Services) {}

  readonly subscribe = this.events.subscribe;

  setToken(token: string | null): void {
    this.token = token;
    this.reconnect();
  }

  /** Replaces the socket now. After a change of network, the previous socket can be half-open. */
  reconnect(): void {
    this.closeSocket();
    if (this.token === null) {
      return;
    }
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/ws`;
    const socket: Socket = this.services.openSocket(url, [PROTOCOL, `bearer.${this.token}`], {
      // On Android, close() has no effect on a socket that is still connecting.
      onOpen: () => (this.socket === socket ? this.handleOpen() : socket.close()),
      onText: text => this.socket === socket && this.handleFrame(JSON.parse(text) as ServerFrame),
      onClose: () => this.socket === socket && this.handleFailure(),
    });
    this.socket = socket;
    this.setTimer(() => this.handleFailure(), REQUEST_TIMEOUT_MS);
  }

  /** Reports whether the socket was open to send the frame. */
  sendFrame<Type extends keyof ClientFrames>(
    type: Type,
    payload: NonNullable<ClientFrames[Type]>,
  ): boolean {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify({ type, payload }));
    }
    return this.isOpen;
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.scheduleHeartbeat();
    this.events.emit({ type: 'open' });
  }

  private handleFrame(frame: ServerFrame): void {
    this.failureCount = 0;
    if (frame.type === 'pong') {
      this.scheduleHeartbeat();
    }
    this.events.emit(frame);
  }

  private handleFailure(): void {
    this.closeSocket();
    this.failureCount += 1;
    this.setTimer(() => this.reconnect(), computeRetryDelayMs(this.failureCount));
  }

  private scheduleHeartbeat(): void {
    this.setTimer(() => {
      this.setTimer(() => this.handleFailure(), REQUEST_TIMEOUT_MS);
      this.sendFrame('ping', {});
    }, HEARTBEAT_INTERVAL_MS);
  }

  private closeSocket(): void {
    const { socket, isOpen } = this;
    clearTimeout(this.timer);
    this.socket = undefined;
    this.isOpen = false;
    socket?.close();
    if (isOpen) {
      this.events.emit({ type: 'close' });
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
