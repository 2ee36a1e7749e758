import type {
  ErrorBody,
  Fixture,
  Game,
  Grade,
  LadderRow,
  MatchDownload,
  MessagePage,
  Session,
  Snapshot,
  ThreadMember,
  User,
} from '@apiTypes';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import {
  buildDownload,
  buildFixture,
  buildGame,
  buildMessagePage,
  buildSession,
  buildUser,
  TEST_GRADE,
} from './builders';

export const FAKE_API_URL = 'http://localhost';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

function createHandler<Body>(method: Method, route: string, body: Body) {
  return http[method](FAKE_API_URL + route, () => HttpResponse.json(body));
}

/** An in-memory API that returns canned state and applies no business rule. */
export const fakeApi = setupServer(
  createHandler<Grade[]>('get', '/grades', [TEST_GRADE]),
  createHandler<Fixture[]>('get', '/fixtures', [buildFixture()]),
  createHandler<Fixture>('get', '/fixtures/:id', buildFixture()),
  createHandler<LadderRow[]>('get', '/ladder', []),
  createHandler<User>('get', '/me', buildUser()),
  createHandler<Game[]>('get', '/me/games', [buildGame()]),
  createHandler<Fixture[]>('get', '/referee/matches', [buildFixture()]),
  createHandler<MatchDownload>('get', '/referee/matches/:id', buildDownload()),
  createHandler<Fixture>('post', '/referee/events', buildFixture()),
  createHandler<Session>('post', '/auth/login', buildSession()),
  createHandler<MessagePage>('get', '/squads/:id/messages', buildMessagePage([])),
  createHandler<MessagePage>('get', '/squads/:id/message-changes', buildMessagePage([])),
  createHandler<ThreadMember[]>('get', '/squads/:id/thread-members', []),
  createHandler<Snapshot>('get', '/me/snapshot', {
    upcomingGames: [],
    upcomingRefMatches: [],
    savedAt: '2027-04-01T12:00:00+11:00',
  }),
  http.put(`${FAKE_API_URL}/me/push-token`, buildEmptyResponse),
  http.put(`${FAKE_API_URL}/squads/:id/read-marker`, buildEmptyResponse),
  http.post(`${FAKE_API_URL}/auth/logout`, buildEmptyResponse),
);

function buildEmptyResponse() {
  return new HttpResponse(null, { status: 204 });
}

export function buildRefusal(status: number, code: string) {
  return HttpResponse.json<ErrorBody>({ code, message: code }, { status });
}

/** Replaces a route for one test. Returns the live list of the JSON bodies that it receives. */
export function stubRoute<Body>(
  method: Method,
  route: string,
  respond: (body: Body, url: URL) => Response | Promise<Response>,
) {
  const bodies: Body[] = [];
  fakeApi.use(
    http[method](FAKE_API_URL + route, async ({ request }) => {
      const body = JSON.parse((await request.text()) || 'null');
      bodies.push(body);
      return respond(body, new URL(request.url));
    }),
  );
  return bodies;
}

export function stubRead<Body>(route: string, body: Body) {
  fakeApi.use(createHandler('get', route, body));
}
