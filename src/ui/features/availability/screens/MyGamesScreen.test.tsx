import { buildFixture, buildGame, buildUser } from '@dev/testing/builders';
import { stubRead, stubRoute } from '@dev/testing/fakeApi';
import { renderApp } from '@dev/testing/renderApp';
import { createSignedInRuntime } from '@dev/testing/testRuntime';
import { trackRenders } from '@dev/testing/trackRenders';
import { screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { GameCard } from '../components/GameCard';

const { membership } = buildUser();

it.each([
  ['no club', { membership: undefined }, 'Join a club'],
  ['a pending membership', { membership: { ...membership, status: 'pending' } }, 'Browse fixtures'],
  [
    'an unconfirmed email',
    { membership: { ...membership, status: 'pending' }, emailVerified: false },
    'Confirm email',
  ],
  ['a rejected membership', { membership: { ...membership, status: 'rejected' } }, 'Apply again'],
])('offers the next step to a user with %s', async (_description, overrides, expectedAction) => {
  const { services } = await createSignedInRuntime(buildUser({ squads: [], ...overrides }));

  await renderApp(services, 'My Games');

  expect(await screen.findByRole('button', { name: expectedAction })).toBeVisible();
});

it('shows the empty state when every cached game has been played', async () => {
  const { services } = await createSignedInRuntime();
  stubRead('/me/games', [
    buildGame({ fixture: buildFixture({ startsAt: '2027-03-27T09:00:00+11:00' }) }),
  ]);

  await renderApp(services, 'My Games');

  expect(await screen.findByRole('heading', { name: 'No upcoming games' })).toBeVisible();
});

it('re-renders no other game for a queued answer', async () => {
  const { services } = await createSignedInRuntime();
  stubRead('/me/games', [buildGame(), buildGame({ fixture: buildFixture({ id: 'fixture-2' }) })]);
  stubRoute('put', '/availability', () => HttpResponse.error());
  await renderApp(services, 'My Games');
  const [nextGameYes] = await screen.findAllByRole('radio', { name: 'Yes' });
  const countRenders = trackRenders(GameCard.type);

  await userEvent.press(nextGameYes);

  await screen.findByRole('radio', { name: 'Yes', checked: true });
  expect(countRenders().hasRenderedInside).toBe(false);
});
