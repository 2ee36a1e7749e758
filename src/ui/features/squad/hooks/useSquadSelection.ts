import type { UserSquad } from '@apiTypes';
import { preferencesChanged } from '@data/store/preferencesSlice';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { TabParamList } from '@ui/app/navigation/routes';
import { useUser } from '@ui/shared/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/useRuntime';

interface SquadSelection {
  userSquads: UserSquad[];
  userSquad?: UserSquad;
  fixtureId?: string;
  selectSquad: (squadId: string) => void;
  selectFixture: (fixtureId: string) => void;
}

/** Selects the squad and game of the route, or else the remembered squad, or else the user's first. */
export function useSquadSelection(): SquadSelection {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Squad'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Squad'>>();
  const userSquads = useUser()?.squads ?? [];
  const selectedId = useAppSelector(state => params?.squadId ?? state.preferences.squadId);
  const userSquad = userSquads.find(({ id }) => id === selectedId) ?? userSquads[0];
  return {
    userSquads,
    userSquad,
    fixtureId: params?.fixtureId,
    selectSquad: squadId => {
      dispatch(preferencesChanged({ squadId }));
      navigation.setParams({ squadId, fixtureId: undefined });
    },
    selectFixture: fixtureId => navigation.setParams({ squadId: userSquad?.id, fixtureId }),
  };
}
