import { screen } from '@testing-library/react-native';

import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import {
  fillField,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { DeletableCard } from '../../components/records/DeletableCard';

// The spy counts row renders.
jest.mock('../../components/records/DeletableCard', () => {
  const actualModule = jest.requireActual('../../components/records/DeletableCard');
  return { DeletableCard: jest.fn(actualModule.DeletableCard) };
});

const CAR = buildAsset({ id: 'car', name: 'Subaru', type: 'vehicle' });

async function openAssets(assets = []) {
  const beneficiaries = assets.length > 0 ? [buildBeneficiary()] : [];
  const context = await renderApp({ plan: buildPlan({ assets, beneficiaries }) });
  await openTab('Assets');
  return context;
}

it('shows the empty state and the add button to a new account', async () => {
  await openAssets();

  expect(screen.getByText('Add your first asset')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add asset' })).toBeOnTheScreen();
});

it('shows the type, value and allocation badge of an asset', async () => {
  await openAssets([buildAsset({ estValue: '520000.00' }, { ana: '62.00' })]);

  expect(screen.getByRole('button', { name: /^House/ })).toHaveTextContent(
    'HouseReal estate$520,00062% — incomplete',
  );
});

it('totals each currency separately', async () => {
  await openAssets([
    buildAsset({ id: 'a', estValue: '1000.00' }),
    buildAsset({ id: 'b', estValue: '200.00', currency: 'EUR' }),
    buildAsset({ id: 'c', estValue: '0.50' }),
  ]);

  expect(screen.getByText('3 assets · 2 currencies')).toBeOnTheScreen();
  expect(screen.getByText('$1,000.50')).toBeOnTheScreen();
});

it('shows only the assets that match the search', async () => {
  await openAssets([buildAsset(), CAR]);

  await fillField('Search', 'vehic');

  expect(screen.getByText('Subaru')).toBeOnTheScreen();
  expect(screen.queryByText('House')).not.toBeOnTheScreen();
});

it('says when nothing matches the search', async () => {
  await openAssets([CAR]);

  await fillField('Search', 'boat');

  expect(screen.getByText('Nothing matches “boat”.')).toBeOnTheScreen();
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('after %s in the confirmation, keeps %i assets', async (buttonName, expectedCount) => {
  const { listServerRecords } = await openAssets([CAR]);
  await performAccessibilityAction(/^Subaru/, 'delete');

  await pressButton(buttonName);

  expect(listServerRecords('asset')).toHaveLength(expectedCount);
});

it('refuses a 501st asset before the editor opens', async () => {
  await openAssets(Array.from({ length: 500 }, (_, index) => buildAsset({ id: `a${index}` })));

  await pressButton('Add asset');

  expect(screen.getByText(/^A plan holds up to 500 assets/)).toBeOnTheScreen();
  expect(screen.queryByText('New asset')).not.toBeOnTheScreen();
});

it('renders one row when one asset is saved', async () => {
  await openAssets([buildAsset({ id: 'barn' }), CAR, buildAsset()]);
  await pressButton(/^Subaru/);
  await fillField('Estimated value', '900');
  DeletableCard.mockClear();

  await pressButton('Save');

  expect(DeletableCard.mock.calls.map(([props]) => props.recordId)).toEqual(['car']);
});

it('shows a new asset that the search would have hidden', async () => {
  await openAssets([CAR]);
  await fillField('Search', 'boat');
  await pressButton('Add asset');
  await fillField('Name', 'Cabin');
  await pressControl('radio', 'Real estate');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Cabin/ })).toBeOnTheScreen();
});
