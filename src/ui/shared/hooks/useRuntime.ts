import type { Runtime } from '@data/runtime';
import type { AppDispatch, RootState } from '@data/store/store';
import type { WriteQueue } from '@data/sync/writeQueue';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export function useQueueItems<Item>(queue: WriteQueue<Item>): readonly Item[] {
  return useSyncExternalStore(queue.subscribe, queue.getItems);
}
