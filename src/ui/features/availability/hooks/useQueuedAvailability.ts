import type { Game, Person, SquadMember } from '@apiTypes';
import type { QueuedAnswer, QueuedSelection } from '@data/sync/availabilityQueues';
import { useQueueItems, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSyncExternalStore } from 'react';

type Participation = Pick<Game | SquadMember, 'person' | 'answer' | 'selected'>;

export type WithSyncState<Entry> = Entry & { isQueued: boolean };

type Overlay = <Entry extends Participation>(
  entry: Entry,
  fixtureId: string | undefined,
) => WithSyncState<Entry>;

function findQueuedItem<Item extends QueuedAnswer | QueuedSelection>(
  items: readonly Item[],
  person: Person,
  fixtureId: string | undefined,
): Item | undefined {
  return items.find(item => item.fixtureId === fixtureId && item.personId === person.id);
}

function applyQueuedItems<Entry extends Participation>(
  entry: Entry,
  queuedAnswer: QueuedAnswer | undefined,
  queuedSelection: QueuedSelection | undefined,
): WithSyncState<Entry> {
  return {
    ...entry,
    answer: queuedAnswer?.answer ?? entry.answer,
    selected: queuedSelection?.selected ?? entry.selected,
    isQueued: queuedAnswer !== undefined || queuedSelection !== undefined,
  };
}

/** Overlays one entry with its queued writes. A write for another entry causes no render. */
export function useQueuedAvailability<Entry extends Participation>(
  entry: Entry,
  fixtureId: string | undefined,
): WithSyncState<Entry> {
  const { answers, selections } = useRuntime().queues;
  const queuedAnswer = useSyncExternalStore(answers.subscribe, () =>
    findQueuedItem(answers.getItems(), entry.person, fixtureId),
  );
  const queuedSelection = useSyncExternalStore(selections.subscribe, () =>
    findQueuedItem(selections.getItems(), entry.person, fixtureId),
  );
  return applyQueuedItems(entry, queuedAnswer, queuedSelection);
}

/** Returns a function that overlays any entry, for a count. Every write causes a render. */
export function useQueueOverlay(): Overlay {
  const { queues } = useRuntime();
  const answers = useQueueItems(queues.answers);
  const selections = useQueueItems(queues.selections);
  return (entry, fixtureId) =>
    applyQueuedItems(
      entry,
      findQueuedItem(answers, entry.person, fixtureId),
      findQueuedItem(selections, entry.person, fixtureId),
    );
}
