import type { Message, User } from '@apiTypes';
import { shallowEqual } from 'react-redux';

import { isRefusal } from '../api/apiError';
import { sendMutation } from '../api/sendMutation';
import { threadApi } from '../api/threadApi';
import { combineUnsubscribes } from '../emitter';
import { Mutex } from '../mutex';
import type { Unsubscribe } from '../services/services';
import { serverDataChanged } from '../store/connectionSlice';
import { selectUser } from '../store/selectors';
import { selectIsSignedIn } from '../store/sessionSlice';
import { type AppStore, watchState } from '../store/store';
import {
  type CachedThread,
  changesReceived,
  latestPageReceived,
  messageReceived,
  olderPageReceived,
  threadRead,
  threadsRestricted,
} from '../store/threadsSlice';
import type { SyncScheduler, SyncSource } from '../sync/syncScheduler';
import type { SocketClient, SocketEvent } from './socketClient';

/** Keeps the cached thread of each of the user's squads equal to the server's. */
export class ThreadSync implements SyncSource {
  /** The thread on screen, whose pushes are not shown. */
  private visibleSquadId?: string;
  private squadIds: string[] = [];
  private readonly staleSquadIds = new Set<string>();
  /** Orders page loads, so that a page of changes never overwrites the sequence that an older page lowered. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly store: AppStore,
    private readonly socket: SocketClient,
    private readonly scheduler: SyncScheduler,
  ) {
    scheduler.addSource(this);
  }

  start(): Unsubscribe {
    this.applyUser(selectUser(this.store.getState()));
    return combineUnsubscribes([
      watchState(this.store, selectUser, user => this.applyUser(user)),
      this.socket.subscribe(event => this.handleEvent(event)),
    ]);
  }

  setVisibleSquad(squadId: string | undefined): void {
    this.visibleSquadId = squadId;
  }

  isLinkVisible(link: string): boolean {
    return this.visibleSquadId !== undefined && link.endsWith(`/threads/${this.visibleSquadId}`);
  }

  requestSync(squadId: string): void {
    this.staleSquadIds.add(squadId);
    this.scheduler.flushSource(this);
  }

  async syncNext(): Promise<boolean> {
    const [squadId] = this.staleSquadIds;
    if (squadId === undefined) {
      return false;
    }
    this.staleSquadIds.delete(squadId);
    try {
      await this.mutex.runExclusive(() => this.loadChanges(squadId));
    } catch (error) {
      if (!isRefusal(error)) {
        this.staleSquadIds.add(squadId);
        throw error;
      }
      this.store.dispatch(serverDataChanged());
    }
    return true;
  }

  loadOlderPage(squadId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const before = this.getThread(squadId)?.messages[0]?.position;
      const page = await sendMutation(this.store, threadApi.endpoints.listMessages, {
        squadId,
        before,
      });
      const hasMissedChanges = page.sequence < (this.getThread(squadId)?.sequence ?? 0);
      this.store.dispatch(olderPageReceived({ squadId, page }));
      if (hasMissedChanges) {
        this.requestSync(squadId);
      }
    });
  }

  markRead(squadId: string, position: number): void {
    this.store.dispatch(threadRead({ squadId, position }));
    // After a failure, the next loadChanges sends the marker again.
    void this.store.dispatch(
      threadApi.endpoints.advanceReadMarker.initiate({ squadId, position }, { track: false }),
    );
  }

  private getThread(squadId: string): CachedThread | undefined {
    return this.store.getState().threads.bySquadId[squadId];
  }

  private async loadChanges(squadId: string): Promise<void> {
    const { dispatch } = this.store;
    const thread = this.getThread(squadId);
    if (!thread) {
      const page = await sendMutation(this.store, threadApi.endpoints.listMessages, { squadId });
      // The user can sign out, or leave the squad, during the request.
      if (this.squadIds.includes(squadId)) {
        dispatch(latestPageReceived({ squadId, page }));
      }
      return;
    }
    const page = await sendMutation(this.store, threadApi.endpoints.listMessageChanges, {
      squadId,
      after: thread.sequence,
    });
    if (page.sequence < thread.sequence) {
      // The server was restored from a backup, so the cache has messages that no longer exist.
      dispatch(threadsRestricted(this.squadIds.filter(id => id !== squadId)));
      this.staleSquadIds.add(squadId);
      return;
    }
    dispatch(changesReceived({ squadId, page }));
    if (page.hasMore) {
      this.staleSquadIds.add(squadId);
    }
    if (page.readPosition < thread.readPosition) {
      this.markRead(squadId, thread.readPosition);
    }
  }

  private applyUser(user: User | undefined): void {
    const squadIds = user?.squads.filter(squad => squad.isMember).map(squad => squad.id) ?? [];
    if (user) {
      this.store.dispatch(threadsRestricted(squadIds));
    }
    if (!shallowEqual(squadIds, this.squadIds)) {
      this.squadIds = squadIds;
      this.staleSquadIds.clear();
      this.joinThreads();
    }
  }

  private joinThreads(): void {
    this.squadIds.forEach(squadId => this.socket.sendFrame('join', { squadId }));
  }

  private handleEvent(event: SocketEvent): void {
    switch (event.type) {
      case 'open':
        return this.joinThreads();
      case 'joined':
      case 'resync':
        return this.requestSync(event.payload.squadId);
      case 'message:ack':
        return this.applyMessage(event.payload.message);
      case 'message:new':
      case 'message:deleted':
        return this.applyMessage(event.payload);
      case 'close':
      case 'error':
        // A socket cannot report a 401 or a removal from a squad; a refetch does.
        if (selectIsSignedIn(this.store.getState())) {
          this.store.dispatch(serverDataChanged());
        }
    }
  }

  private applyMessage(message: Message): void {
    this.store.dispatch(messageReceived(message));
    if (message.sequence > (this.getThread(message.squadId)?.sequence ?? 0)) {
      this.requestSync(message.squadId);
    }
  }
}
