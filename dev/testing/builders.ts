import type { Fixture, Game, Grade, Session, SquadSummary, User, UserSquad } from '@apiTypes';

export const TEST_NOW_MS = Date.parse('2027-04-01T12:00:00+11:00');
export const TEST_USER_ID = 'user-joan';

export const ASH: SquadSummary = { id: 'squad-ash', name: 'Ash', crestIndex: 0 };
export const BIRCH: SquadSummary = { id: 'squad-birch', name: 'Birch', crestIndex: 1 };

export const TEST_GRADE: Grade = {
  id: 'grade-60',
  name: 'Over 60s',
  season: 2027,
  halfLengthMinutes: 20,
  playersPerSide: 6,
};

export function buildFixture(overrides: Partial<Fixture> = {}): Fixture {
  return {
    id: 'fixture-1',
    gradeId: TEST_GRADE.id,
    gradeName: TEST_GRADE.name,
    round: 1,
    startsAt: '2027-04-03T09:00:00+11:00',
    venue: 'Ash Park',
    status: 'scheduled',
    homeSquad: ASH,
    awaySquad: BIRCH,
    homeScore: null,
    awayScore: null,
    updatedAt: '2027-03-01T09:00:00+11:00',
    ...overrides,
  };
}

export function buildUserSquad(overrides: Partial<UserSquad> = {}): UserSquad {
  return {
    ...ASH,
    gradeId: TEST_GRADE.id,
    gradeName: TEST_GRADE.name,
    season: 2027,
    isMember: true,
    isConvenor: false,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: 'joan@example.org',
    name: 'Joan Abara',
    emailVerified: true,
    hasPassword: true,
    roles: ['player'],
    membership: { id: 'membership-1', clubId: 'club-ash', clubName: 'Ash WFC', status: 'approved' },
    squads: [buildUserSquad()],
    ...overrides,
  };
}

export function buildGame(overrides: Partial<Game> = {}): Game {
  return {
    fixture: buildFixture(),
    squadId: ASH.id,
    person: { kind: 'user', id: TEST_USER_ID, name: 'Joan Abara' },
    selected: false,
    ...overrides,
  };
}

export function buildSession(user = buildUser()): Session {
  return { token: `token-of-${user.id}`, user, credentialsReset: false };
}
