import { buildMessage, buildMessagePage, buildUser, buildUserSquad } from '@dev/testing/builders';
import { stubRead } from '@dev/testing/fakeApi';
import { pressButton } from '@dev/testing/renderApp';
import { createSignedInRuntime } from '@dev/testing/testRuntime';
import { trackRenders } from '@dev/testing/trackRenders';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@ui/app/App';

import { MessageList } from '../components/MessageList';

const SQUAD_ID = '7b0f1c52-6f0e-4c57-9d43-0d6c1f5f2a11';

/** Launches the app as a tap on a message notification does. */
async function launchIntoThread() {
  const { services } = await createSignedInRuntime(
    buildUser({ squads: [buildUserSquad({ id: SQUAD_ID, isConvenor: true })] }),
  );
  const page = buildMessagePage([buildMessage(1, { squadId: SQUAD_ID })]);
  stubRead('/squads/:id/messages', page);
  stubRead('/squads/:id/message-changes', page);
  services.push.openLink(`wfsquad://threads/${SQUAD_ID}`);
  render(<App services={services} />);
  return { services, message: await screen.findByLabelText(/Message 1$/) };
}

it('opens from a notification on a cold start', async () => {
  const { message } = await launchIntoThread();

  expect(message).toBeOnTheScreen();
});

it('offers deletion to a convenor as an accessibility action', async () => {
  const { message } = await launchIntoThread();

  fireEvent(message, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(await screen.findByText('Delete this message?')).toBeOnTheScreen();
});

it('re-renders no message while the user types', async () => {
  await launchIntoThread();
  const countRenders = trackRenders(MessageList);

  fireEvent.changeText(screen.getByLabelText('Message your squad'), 'Hello');

  expect(countRenders().hasRenderedInside).toBe(false);
});

it.each([
  [1000, false],
  [1001, true],
])('with %d emoji, Send is disabled: %s', async (count, disabled) => {
  await launchIntoThread();

  await userEvent.paste(screen.getByLabelText('Message your squad'), '👍'.repeat(count));

  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

it('keeps the text in the composer when the post cannot be stored', async () => {
  const { services } = await launchIntoThread();
  jest.spyOn(services.storage, 'setItem').mockImplementation(async key => {
    if (key === 'queue:posts:v1') {
      throw new Error('disk full');
    }
  });
  await userEvent.paste(screen.getByLabelText('Message your squad'), 'Hello');

  await pressButton('Send');

  await screen.findByText(/couldn't save that/);
  expect(screen.getByLabelText('Message your squad')).toHaveDisplayValue('Hello');
});
