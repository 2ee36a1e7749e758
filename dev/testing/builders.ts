import type {
  Fixture,
  Game,
  Grade,
  MatchDownload,
  MatchEventType,
  Message,
  MessagePage,
  Session,
  SquadSummary,
  User,
  UserSquad,
} from '@apiTypes';
import { createMatchEvent, type MatchAction } from '@domain/match/matchActions';
import type { DeviceTime } from '@domain/match/matchClock';
import type { LocalMatch } from '@domain/match/matchState';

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
    children: [],
    notificationSettings: { remindersEnabled: true, mutedSquadIds: [] },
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

export function buildDownload(overrides: Partial<MatchDownload> = {}): MatchDownload {
  return {
    fixture: buildFixture(),
    halfLengthMinutes: 20,
    temporaryDismissalMinutes: 2,
    homeRoster: [
      { person: { kind: 'child', id: 'child-ruby', name: 'Ruby Doyle' }, selected: true },
    ],
    awayRoster: [],
    events: [],
    isClosed: false,
    ...overrides,
  };
}

/** Both clocks, `seconds` after TEST_NOW_MS, at which the uptime is 50,000 s. */
export function buildDeviceTime(seconds: number): DeviceTime {
  return {
    wallTimeMs: TEST_NOW_MS + seconds * 1000,
    monotonicMs: (50_000 + seconds) * 1000,
    bootId: 'boot-1',
  };
}

/** Applies each `[seconds, action]`. An event's ID is `event-<seconds>`. */
export function buildMatch(...steps: [number, MatchAction | MatchEventType][]): LocalMatch {
  const match = { ...buildDownload(), userId: TEST_USER_ID, events: [], refusalCode: null };
  for (const [seconds, step] of steps) {
    const action = typeof step === 'string' ? { type: step } : step;
    const event = createMatchEvent(match, action, buildDeviceTime(seconds), `event-${seconds}`);
    if (event) {
      match.events.push(event);
    }
  }
  return match;
}

export function buildMessage(position: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${position}`,
    squadId: ASH.id,
    clientId: `other-${position}`,
    position,
    sequence: position,
    authorUserId: 'user-colin',
    authorName: 'Colin Petrakis',
    text: `Message ${position}`,
    deleted: false,
    createdAt: '2027-04-01T09:00:00+11:00',
    ...overrides,
  };
}

export function buildMessagePage(
  messages: Message[],
  overrides: Partial<MessagePage> = {},
): MessagePage {
  return {
    messages,
    hasMore: false,
    sequence: messages.at(-1)?.sequence ?? 0,
    readPosition: 0,
    ...overrides,
  };
}
