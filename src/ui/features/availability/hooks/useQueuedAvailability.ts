import type { Game, SquadMember } from '@apiTypes';
import { useQueueItems, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useCallback } from 'react';

export type WithSyncState<Entry> = Entry & { isQueued: boolean };

type Overlay = <Entry extends Game | SquadMember>(
  entry: Entry,
  fixtureId: string | undefined,
) => WithSyncState<Entry>;

/** Returns a function that overlays server data with the writes still in the queue. */
export function useQueuedAvailability(): Overlay {
  const { queues } = useRuntime();
  const answers = useQueueItems(queues.answers);
  const selections = useQueueItems(queues.selections);
  return useCallback(
    (entry, fixtureId) => {
      const isForEntry = (item: { fixtureId: string; personId: string }): boolean =>
        item.fixtureId === fixtureId && item.personId === entry.person.id;
      const answer = answers.find(isForEntry)?.answer;
      const selected = selections.find(isForEntry)?.selected;
      return {
        ...entry,
        answer: answer ?? entry.answer,
        selected: selected ?? entry.selected,
        isQueued: answer !== undefined || selected !== undefined,
      };
    },
    [answers, selections],
  );
}
