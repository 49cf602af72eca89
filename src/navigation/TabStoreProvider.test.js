import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../test/builders';
import { navigateTo, openTab, renderApp, writeRemoteRecord } from '../../test/renderApp';

const getGreeting = (name) => screen.getByText(new RegExp(name), { includeHiddenElements: true });

function renamePlanner(context, legalName) {
  return writeRemoteRecord(context, 'profile', buildProfile({ id: 'profile', legalName }));
}

it('does not update a hidden tab', async () => {
  const context = await renderApp();
  await openTab('Assets');

  await renamePlanner(context, 'Nora Moreno');

  expect(getGreeting('Elena')).toBeOnTheScreen();
});

it('updates a hidden tab once it is selected', async () => {
  const context = await renderApp();
  await openTab('Assets');
  await renamePlanner(context, 'Nora Moreno');

  await openTab('Home');

  expect(getGreeting('Nora')).toBeOnTheScreen();
});

it('updates the selected tab under another screen, where a back swipe reveals it', async () => {
  const context = await renderApp();
  await navigateTo('Distribution');

  await renamePlanner(context, 'Nora Moreno');

  expect(getGreeting('Nora')).toBeOnTheScreen();
});
