import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses a button and waits for the writes that it starts. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
