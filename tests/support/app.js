import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { openServices } from '../../services/openServices';
import { createTestAdapters } from './createTestAdapters';
import { createPickedFile, importContent } from './testServices';

/** Lets pending promises and zero-delay timers run inside `act`. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 5)));
}

/**
 * Launches the whole app and returns `{ adapters, services }`. `files` maps names to contents that
 * are imported beforehand. `prepare({ adapters, services })` stores anything else. `services` is a
 * second instance on the same database, for setup and assertions.
 */
export async function launchApp({ files = {}, adapters: overrides, prepare } = {}) {
  const adapters = createTestAdapters(overrides);
  const context = { adapters, services: await openServices(adapters) };
  for (const [name, content] of Object.entries(files)) await importContent(context, name, content);
  await prepare?.(context);
  render(<App adapters={adapters} />);
  await screen.findByRole('tab', { name: 'Files' });
  await flushUpdates();
  return context;
}

/** Waits for an enabled control with `role` and the accessible `name`, and presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

/** Replaces the text of the field that is labelled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Chooses `optionLabel` in the `SelectField` that is labelled `fieldLabel`. */
export async function selectOption(fieldLabel, optionLabel) {
  await press(new RegExp(`^${fieldLabel}: `));
  await press(optionLabel, 'radio');
}

/** Makes the system picker return this file the next time that it opens. */
export function queuePickedFile(adapters, name, content) {
  adapters.filePicker.pickFiles.mockResolvedValueOnce([createPickedFile(adapters, name, content)]);
}

/** Opens the dataset `name` from Home. */
export function openDataset(name) {
  return press(new RegExp(`^${name}, `));
}
