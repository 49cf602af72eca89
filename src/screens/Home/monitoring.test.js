import { screen } from '@testing-library/react-native';

import { deleteRemoteRecord, pressButton } from '../../../test/renderApp';
import { renderMonitorHome } from '../../../test/renderMonitoring';

it('offers the check-in after the due date, although the cached state is active', async () => {
  await renderMonitorHome({ nextDue: '2027-01-08T18:00:00.000Z' });

  expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
});

it('says that an offline check-in did not arrive', async () => {
  const { server, services } = await renderMonitorHome({ state: 'grace' });
  server.isReachable = false;

  await pressButton("I'm OK");

  expect(screen.getByText('Your check-in didn’t arrive')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).not.toHaveBeenCalled();
});

it('checks in on Retry', async () => {
  const { server } = await renderMonitorHome({ state: 'grace' });
  server.isReachable = false;
  await pressButton("I'm OK");
  server.isReachable = true;

  await pressButton('Retry');

  expect(screen.getByLabelText('Monitoring, done: Due Feb 8')).toBeOnTheScreen();
});

it('warns that nobody would be told after the last person and asset are deleted', async () => {
  const context = await renderMonitorHome();

  await deleteRemoteRecord(context, 'asset', 'house');
  await deleteRemoteRecord(context, 'beneficiary', 'ana');

  expect(screen.getByText('Nobody would be told')).toBeOnTheScreen();
});

it('marks monitoring as due after the due date, although the cached state is active', async () => {
  await renderMonitorHome({ nextDue: '2027-01-08T18:00:00.000Z' });

  expect(screen.getByText('Due now')).toBeOnTheScreen();
});
