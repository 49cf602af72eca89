import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../App';
import { createFakeServer } from '../dev/fakeApi';
import { navigationRef } from '../src/navigation/navigationRef';
import { createDeviceStorage } from '../src/sync/jsonStorage';
import { buildPlan, convertPlanToRecords } from './builders';
import { createTestClock, TEST_TIME } from './memoryServices';
import { createTestServices } from './testServices';

export const TEST_EMAIL = 'elena@example.com';

/** Runs the promises and the timers that are due within `milliseconds`. */
export function flushUpdates(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Returns a fake server whose account holds `plan`, and one device's services, not yet started. */
export async function createTestContext({ plan = buildPlan(), isSignedIn = true, time } = {}) {
  const clock = createTestClock(time);
  const server = createFakeServer(clock);
  const services = createTestServices({ server, clock });
  const account = server.getAccount(TEST_EMAIL);
  for (const record of convertPlanToRecords(plan)) {
    account.records.writeRecord({ ...record, updatedAt: TEST_TIME });
  }
  if (isSignedIn) {
    const { token, user } = server.createSession(TEST_EMAIL);
    await services.tokenStore.writeToken(token);
    await createDeviceStorage(services.asyncStorage).writeValue('userId', user.id);
  }

  /** Returns the live records of `type` that reached the server, as `[{id, ...data}]`. */
  function listServerRecords(type) {
    return account.records
      .getChanges(0)
      .changes.filter((change) => change.type === type && change.data !== null)
      .map(({ id, data }) => ({ id, ...data }));
  }

  return { account, server, services, listServerRecords };
}

/** Starts the app on the device of `context`. After `screen.unmount()`, this is a restart. */
export async function launchApp({ services }) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function navigateTo(routeName, params) {
  act(() => navigationRef.navigate(routeName, params));
  await flushUpdates();
}

/** Creates a test context from `options`, starts the app and returns the context. */
export async function renderApp(options) {
  const context = await createTestContext(options);
  await launchApp(context);
  return context;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export async function pressDialogButton(dialogTitle, name) {
  fireEvent.press(within(screen.getByLabelText(dialogTitle)).getByRole('button', { name }));
  await flushUpdates();
}

export const openTab = (name) => pressControl('tab', name);

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function selectDate(label, calendarDate) {
  await pressButton(new RegExp(`^${label}`));
  await fillField('Date picker', calendarDate);
}

/** Performs a screen reader's custom action on the button `name`. */
export async function performAccessibilityAction(name, actionName) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

async function sendFromSecondDevice({ server, services }, endpointName, record) {
  const api = server.createApi(server.createSession(TEST_EMAIL));
  const updatedAt = new Date(services.clock.getTime()).toISOString();
  await act(() => api[endpointName]({ ...record, updatedAt }));
  await flushUpdates();
}

export function writeRemoteRecord(context, type, { id, ...data }) {
  return sendFromSecondDevice(context, 'putRecord', { type, id, data });
}

export function deleteRemoteRecord(context, type, id) {
  return sendFromSecondDevice(context, 'deleteRecord', { type, id });
}

export async function emitAppStates(...appStates) {
  for (const appState of appStates) {
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
    await flushUpdates();
  }
}
