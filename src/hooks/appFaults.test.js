import { fireEvent, screen } from '@testing-library/react-native';

import familyPlan from '../../dev/plans/family-colorado.json';
import { markGenerated } from '../../test/generatedPlans';
import { updateAsset } from '../../test/planEdits';
import {
  createTestContext,
  flushUpdates,
  launchApp,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import { renderMonitorHome } from '../../test/renderMonitoring';
import { ApiError } from '../api/ApiError';

const DAY_MS = 86_400_000;

describe('useAppLifecycle', () => {
  it('stops syncing when the app is unmounted in a process that lives on', async () => {
    const { account } = await renderApp();

    screen.unmount();
    await flushUpdates();

    expect(account.changeListeners.size).toBe(0);
  });

  it('shows a check-in that falls due while the app stays open', async () => {
    const { services } = await renderMonitorHome({ nextDue: '2027-01-10T18:00:00.000Z' });
    expect(screen.queryByRole('button', { name: "I'm OK" })).not.toBeOnTheScreen();

    services.clock.advanceTime(DAY_MS);
    await flushUpdates(60_000);

    expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
  });
});

describe('usePdf', () => {
  it('does not load a corrupt file again on Retry', async () => {
    const { account } = await renderApp({ plan: markGenerated(familyPlan, 'will') });
    account.files.set('will-pdf-0', Uint8Array.of(0));
    await navigateTo('Preview', { type: 'will' });
    const getViewer = () => screen.getByLabelText(/^Pages of/);
    fireEvent(getViewer(), 'error', new Error('Not a PDF'));

    await pressButton('Retry');

    expect(getViewer().props.uri).toMatch(/^file:\/\/\/cache\//);
  });
});

it('reports on Home a regenerated PDF that the server refuses', async () => {
  const plan = updateAsset(markGenerated(familyPlan, 'will'), 'car', { name: 'Blue wagon' });
  const { server } = await renderApp({ plan });
  server.onRequest = (endpointName) => {
    if (endpointName === 'putFile') throw new ApiError({ status: 422, code: 'limit_exceeded' });
  };

  await pressButton(/Regenerate/);
  await pressButton('Go back');

  expect(screen.getByText('A PDF didn’t sync')).toBeOnTheScreen();
});

it('opens the plan after sign-in although the account cannot be loaded', async () => {
  const context = await createTestContext();
  context.server.onRequest = (endpointName) => {
    if (endpointName === 'getMonitor') throw new ApiError({ status: 500, code: 'internal_error' });
  };
  await launchApp(context);

  await openTab('Settings');

  expect(screen.getByRole('button', { name: /^Sign out/ })).toBeOnTheScreen();
});
