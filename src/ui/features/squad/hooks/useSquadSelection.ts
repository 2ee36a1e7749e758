import type { UserSquad } from '@apiTypes';
import { preferencesChanged } from '@data/store/preferencesSlice';
import { useUser } from '@ui/shared/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/useRuntime';

interface SquadSelection {
  userSquads: UserSquad[];
  userSquad?: UserSquad;
  selectSquad: (squadId: string) => void;
}

/** Selects the remembered squad, or else the user's first. */
export function useSquadSelection(): SquadSelection {
  const dispatch = useAppDispatch();
  const userSquads = useUser()?.squads ?? [];
  const rememberedId = useAppSelector(state => state.preferences.squadId);
  return {
    userSquads,
    userSquad: userSquads.find(({ id }) => id === rememberedId) ?? userSquads[0],
    selectSquad: squadId => dispatch(preferencesChanged({ squadId })),
  };
}
