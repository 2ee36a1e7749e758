import type { MessageDraft } from '@apiTypes';
import type { ServerFrame } from '@data/realtime/socketClient';
import type { Services, SocketListeners } from '@data/services/services';

import { buildMessage, TEST_USER_ID } from './builders';

/** A socket server that acknowledges each post and echoes it. It applies no business rule. */
export class FakeSocketServer {
  isReachable = true;
  isResponsive = true;
  connectionCount = 0;
  readonly receivedPosts: MessageDraft[] = [];
  private listeners?: SocketListeners;

  readonly openSocket: Services['openSocket'] = (_url, _protocols, listeners) => {
    this.connectionCount += 1;
    this.listeners = listeners;
    void Promise.resolve().then(this.isReachable ? listeners.onOpen : listeners.onClose);
    return { send: text => this.handleFrame(JSON.parse(text)), close: () => listeners.onClose() };
  };

  sendFrame(frame: ServerFrame) {
    const { listeners } = this;
    if (this.isResponsive) {
      void Promise.resolve().then(() => listeners.onText(JSON.stringify(frame)));
    }
  }

  private handleFrame({ type, payload }) {
    if (type !== 'message:send') {
      this.sendFrame({ type: type === 'join' ? 'joined' : 'pong', payload });
      return;
    }
    const message = buildMessage(this.receivedPosts.push(payload), {
      ...payload,
      authorUserId: TEST_USER_ID,
    });
    this.sendFrame({ type: 'message:ack', payload: { clientId: payload.clientId, message } });
    this.sendFrame({ type: 'message:new', payload: message });
  }
}
