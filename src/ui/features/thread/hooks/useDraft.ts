import { selectIsForeground } from '@data/store/connectionSlice';
import { draftSaved } from '@data/store/threadsSlice';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import type { Dispatch, SetStateAction } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';

const SAVE_DELAY_MS = 1500;

/** The composer's text. It reaches the persisted store after a pause in typing, and when the thread closes. */
export function useDraft(squadId: string): [string, Dispatch<SetStateAction<string>>] {
  const { store } = useRuntime();
  const [draft, setDraft] = useState(() => store.getState().threads.drafts[squadId] ?? '');
  const [ownerId] = useState(() => store.getState().session.userId);
  const isForeground = useAppSelector(selectIsForeground);
  const saveDraft = useEffectEvent(() => {
    // A sign-out also closes the thread, and must leave no text behind.
    if (store.getState().session.userId === ownerId) {
      store.dispatch(draftSaved({ squadId, text: draft }));
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveDraft(), [isForeground]);
  return [draft, setDraft];
}
