import { randomUUID } from 'node:crypto';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { DeviceContext } from '../../contexts/DeviceContext.js';
import { phoneDevice } from '../../device/index.js';
import { STEP, STEP_TITLES } from '../../domain/session.js';
import { createAccount } from '../../services/account/account.js';
import { createDisk, createMemoryDevice } from '../support/memoryDevice.js';
import { ASSESSMENT, CLIENT_FIELDS, PRACTITIONER } from '../support/records.js';

const WAIT_OPTIONS = { timeout: 20_000 };
const ids = { client: randomUUID(), completed: randomUUID(), draft: randomUUID() };

/** Answers sign-in alone, so that every screen renders offline. */
async function fetchSignInOnly(url) {
  if (!url.endsWith('/auth/signin')) throw new Error('Network request failed');
  const user = {
    id: randomUUID(),
    email: PRACTITIONER.email,
    displayName: PRACTITIONER.displayName,
    businessName: null,
  };
  return {
    ok: true,
    headers: new Map([['Content-Type', 'application/json']]),
    json: async () => ({ token: 'token', user }),
  };
}

async function seedAccount(device) {
  const account = createAccount(device);
  await account.signIn(PRACTITIONER);
  const { records, photoEditor } = account.state.getState().workspace;
  await records.saveClient(ids.client, CLIENT_FIELDS);
  await records.createSession(ids.completed, ids.client);
  await records.updateSession(ids.completed, { ...ASSESSMENT, sessionDate: '2026-03-03' });
  const uri = await device.temporaryFiles.writeFile('photo.jpg', Uint8Array.of(1));
  for (const phase of ['before', 'after']) {
    ids.photo = await photoEditor.addPhoto({
      sessionId: ids.completed,
      slot: { phase, angle: 'front', isExtra: false },
      uri,
    });
  }
  await records.completeSession(ids.completed);
  await records.createSession(ids.draft, ids.client);
  await records.updateSession(ids.draft, ASSESSMENT);
  await records.goToStep(ids.draft, STEP.review);
}

/** Renders the real routes. In `path`, `:client` and the like stand for the seeded ids. */
async function renderApp(path, { isSignedIn = true } = {}) {
  const camera = { ...phoneDevice.camera, getAccess: async () => 'granted' };
  const device = {
    ...phoneDevice,
    ...createMemoryDevice({ disk: createDisk(), apiUrl: '', fetch: fetchSignInOnly, camera }),
  };
  jest.useRealTimers();
  if (isSignedIn) await seedAccount(device);
  renderRouter('./app', {
    initialUrl: path.replace(/:(\w+)/g, (_match, name) => ids[name]),
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
}

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

test('signing in leads to Clients', async () => {
  await renderApp('/', { isSignedIn: false });
  fireEvent.changeText(await screen.findByLabelText('Email', {}, WAIT_OPTIONS), PRACTITIONER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PRACTITIONER.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await findText('No clients yet – add your first')).toBeOnTheScreen();
});

test.each([
  ['/', '1 client'],
  ['/sessions', '2 sessions'],
  ['/settings', 'Export all data'],
  ['/sync', 'No connection'],
  ['/products', 'No products yet'],
  ['/products/new', 'New product'],
  ['/account/profile', 'Practitioner name'],
  ['/account/export', 'Exporting needs a connection.'],
  ['/account/delete', 'Type DELETE to confirm'],
  ['/clients/new', 'New client'],
  ['/clients/:client', 'New session'],
  ['/clients/:client/edit', 'Edit client'],
  ['/clients/:client/photo?photoId=:photo', '2 of 2'],
  ['/clients/:client/compare?sessionId=:completed', 'Same day'],
  ['/session/:draft/camera', 'Head level, looking into the lens'],
  ['/session/:completed/report', 'Purifying facial'],
])('%s shows "%s"', async (path, expected) => {
  await renderApp(path);
  expect(await findText(expected)).toBeOnTheScreen();
});

test('the progress bar opens each of the eight steps', async () => {
  await renderApp('/session/:draft');
  for (const [step, title] of Object.entries(STEP_TITLES)) {
    fireEvent.press(await screen.findByLabelText(`Step ${step}: ${title}`, {}, WAIT_OPTIONS));
    expect(await findText(`Step ${step} of 8`)).toBeOnTheScreen();
  }
});

test('the platform’s date picker sets the session date', async () => {
  await renderApp('/session/:draft');
  const dateRow = await findText('Session date');
  // A new step ignores presses for a moment.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(dateRow);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;

  await act(async () => picker.onValueChange({}, new Date(2026, 3, 14, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(await findText('April 14, 2026')).toBeOnTheScreen();
});
