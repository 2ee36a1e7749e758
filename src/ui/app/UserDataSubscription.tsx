import { useMyGames } from '@ui/features/availability/hooks/useMyGames';
import { useAssignmentsQuery } from '@ui/features/referee/hooks/useAssignments';
import { useProfileQuery } from '@ui/shared/hooks/useProfile';
import { useRefetchOnChange } from '@ui/shared/query/useRevalidation';
import type { ReactNode } from 'react';

/** Keeps the data behind the tabs, the match downloads and the widget current on every screen. */
export function UserDataSubscription(): ReactNode {
  const queries = [useProfileQuery(), useMyGames(), useAssignmentsQuery()];
  useRefetchOnChange(() => queries);
  return null;
}
