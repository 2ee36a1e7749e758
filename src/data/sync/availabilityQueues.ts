import type {
  Answer,
  Availability,
  AvailabilityRequest,
  Game,
  Person,
  SelectionRequest,
  SquadMember,
} from '@apiTypes';
import { type FixtureSummary, getAvailabilityKey } from '@domain/availability';

import { availabilityApi } from '../api/availabilityApi';
import { sendMutation } from '../api/sendMutation';
import type { Runtime } from '../runtime';
import { serverDataChanged } from '../store/connectionSlice';
import { type Notice, noticeAdded } from '../store/noticesSlice';
import type { AppStore } from '../store/store';
import { type QueueDependencies, WriteQueue } from './writeQueue';

export type QueuedAnswer = Required<Omit<AvailabilityRequest, 'sentAt'>>;
export type QueuedSelection = Required<SelectionRequest>;

export function createAnswerQueue({
  services,
  store,
  scheduler,
}: QueueDependencies): WriteQueue<QueuedAnswer> {
  return new WriteQueue<QueuedAnswer>(
    {
      storageKey: 'queue:answers:v1',
      getKey: item => getAvailabilityKey(item.fixtureId, item.personId),
      sendItem: async item => {
        const sentAt = new Date(services.clock.getWallTimeMs()).toISOString();
        cacheAvailability(
          store,
          await sendMutation(store, availabilityApi.endpoints.setAvailability, { ...item, sentAt }),
        );
      },
      handleRefusal: ({ fixtureStartsAt }, { code }) =>
        reportRefusal(store, { kind: 'answer', errorCode: code, fixtureStartsAt }),
    },
    services.storage,
    scheduler,
  );
}

export function queueAnswer(
  { queues, services, store }: Runtime,
  fixture: FixtureSummary,
  person: Person,
  answer: Answer,
): void {
  const answeredAt = new Date(services.clock.getWallTimeMs()).toISOString();
  queues.answers
    .enqueueItem({ ...toWriteTarget(fixture, person), answer, answeredAt })
    .catch(() => reportStorageFailure(store, 'answer', fixture));
}

export function createSelectionQueue({
  services,
  store,
  scheduler,
}: QueueDependencies): WriteQueue<QueuedSelection> {
  return new WriteQueue<QueuedSelection>(
    {
      storageKey: 'queue:selections:v1',
      getKey: item => getAvailabilityKey(item.fixtureId, item.personId),
      sendItem: async item => {
        cacheAvailability(
          store,
          await sendMutation(store, availabilityApi.endpoints.setSelection, item),
        );
      },
      handleRefusal: ({ fixtureStartsAt }, { code }) =>
        reportRefusal(store, { kind: 'selection', errorCode: code, fixtureStartsAt }),
    },
    services.storage,
    scheduler,
  );
}

export function queueSelection(
  { queues, store }: Runtime,
  fixture: FixtureSummary,
  person: Person,
  selection: Pick<QueuedSelection, 'squadId' | 'selected'>,
): void {
  queues.selections
    .enqueueItem({ ...toWriteTarget(fixture, person), ...selection })
    .catch(() => reportStorageFailure(store, 'selection', fixture));
}

function toWriteTarget(
  fixture: FixtureSummary,
  person: Person,
): Omit<QueuedAnswer, 'answer' | 'answeredAt'> {
  return {
    fixtureId: fixture.id,
    fixtureStartsAt: fixture.startsAt,
    personKind: person.kind,
    personId: person.id,
  };
}

function reportStorageFailure(
  store: AppStore,
  kind: Notice['kind'],
  fixture: FixtureSummary,
): void {
  store.dispatch(
    noticeAdded({ kind, errorCode: 'storage_failed', fixtureStartsAt: fixture.startsAt }),
  );
}

function reportRefusal(store: AppStore, notice: Notice): void {
  store.dispatch(noticeAdded(notice));
  store.dispatch(serverDataChanged());
}

/** Writes the server's reply to the cache before its item leaves the queue, so the UI never reverts. */
function cacheAvailability(
  store: AppStore,
  { fixtureId, personId, answer, selected }: Availability,
): void {
  const { util } = availabilityApi;
  const updateEntries = (entries: (Game | SquadMember)[]): void =>
    entries
      .filter(entry => entry.person.id === personId)
      .forEach(entry => Object.assign(entry, { answer, selected }));

  store.dispatch(
    util.updateQueryData('listMyGames', undefined, games =>
      updateEntries(games.filter(game => game.fixture.id === fixtureId)),
    ),
  );
  for (const squadQuery of util.selectCachedArgsForQuery(store.getState(), 'getSquad')) {
    store.dispatch(
      util.updateQueryData('getSquad', squadQuery, squad =>
        updateEntries(squad.fixture?.id === fixtureId ? squad.members : []),
      ),
    );
  }
  // A read that was already in progress can still return the earlier value.
  if (store.dispatch(util.getRunningQueriesThunk()).length > 0) {
    store.dispatch(serverDataChanged());
  }
}
