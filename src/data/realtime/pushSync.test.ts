import { createSignedInRuntime, startRuntime } from '@dev/testing/testRuntime';

import { publicApi } from '../api/publicApi';

it('keeps the offline copy of a grade that is not on screen when a push arrives', async () => {
  const runtime = await createSignedInRuntime();
  const { listFixtures } = publicApi.endpoints;
  await runtime.store.dispatch(listFixtures.initiate('grade-70', { subscribe: false }));
  startRuntime(runtime);

  await runtime.services.push.receiveNotification({ link: 'wfsquad://my-games' });

  expect(listFixtures.select('grade-70')(runtime.store.getState()).data).toHaveLength(1);
});
