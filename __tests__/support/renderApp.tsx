import {
  act,
  fireEvent,
  render,
  screen,
  type RenderOptions,
} from '@testing-library/react-native';
import type { Role } from 'react-native';
import { App } from '@/app/App';
import { useDevStore } from '@/dev/dev.store';
import type { LocalDate } from '@/domain/localDate';
import type { TestDevice } from './testDevice';

/** Starts the whole app on `device`. From here on, timers advance only in `findBy…` and `waitFor`. */
export async function renderApp(
  { adapters }: TestDevice,
  options?: RenderOptions
) {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  render(<App adapters={adapters} />, options);
  await screen.findAllByRole('heading');
}

export async function pressControl(
  name: string | RegExp,
  role: Role = 'button'
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export async function renderAppOnTab(device: TestDevice, tabName: string) {
  await renderApp(device);
  await pressControl(tabName, 'tab');
}

/** Opens a grow from the grow list, on one of its sections. */
export async function openGrow(name: string | RegExp, section = 'Today') {
  await pressControl(name);
  await screen.findByRole('button', { name: 'Grow options' });
  await pressControl(section, 'tab');
}

export async function setDate({ adapters }: TestDevice, date: LocalDate) {
  await act(async () => adapters.clock.setNow(new Date(`${date}T07:00`)));
}

export async function setOffline(isOffline: boolean) {
  await act(async () => useDevStore.setState({ isOffline }));
}

export async function restartApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

export async function openTool(name: string) {
  await pressControl('Tools', 'tab');
  await pressControl(name);
}
