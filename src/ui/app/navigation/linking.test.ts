import { getLinkAction } from './linking';

it.each(['wfsquad://fixtures/..%2Fme', 'wfsquad://squad?squadId=1', 'https://example.org/me'])(
  'ignores the link %s',
  link => {
    expect(getLinkAction(link)).toBeUndefined();
  },
);

it('opens My Games from the link of the widget', () => {
  expect(getLinkAction('wfsquad://my-games')).toMatchObject({
    payload: { name: 'Tabs', params: { screen: 'MyGames' } },
  });
});
