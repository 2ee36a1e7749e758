import type { Services } from '@data/services/services';
import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@ui/app/App';

export async function renderApp(services: Services, tabName: string) {
  render(<App services={services} />);
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${tabName}`) }));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
