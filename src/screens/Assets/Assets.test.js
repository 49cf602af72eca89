import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import {
  deleteRemoteRecord,
  fillField,
  flushUpdates,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressControl,
  renderApp,
  writeRemoteRecord,
} from '../../../test/renderApp';
import { useAssetDeletion } from './useAssetDeletion';

// Every row calls this hook once per render, so its call count is the count of row renders.
jest.mock('./useAssetDeletion', () => ({
  useAssetDeletion: jest.fn(jest.requireActual('./useAssetDeletion').useAssetDeletion),
}));

const BENEFICIARIES = [
  buildBeneficiary(),
  buildBeneficiary({ id: 'ben', fullName: 'Ben Ruiz' }),
  buildBeneficiary({ id: 'cai', fullName: 'Cai Ruiz' }),
];
const CAR = buildAsset({ id: 'car', name: 'Subaru', type: 'vehicle' });

async function openAssets(assets = [], beneficiaries = BENEFICIARIES) {
  const context = await renderApp({ plan: buildPlan({ assets, beneficiaries }) });
  await openTab('Assets');
  return context;
}

async function openHouse(percentsByBeneficiaryId, fields) {
  const context = await openAssets([buildAsset(fields, percentsByBeneficiaryId)]);
  await pressButton(/^House/);
  return context;
}

async function startAsset(assets) {
  const context = await openAssets(assets);
  await pressButton('Add asset');
  await fillField('Name', 'Cabin');
  await pressControl('radio', 'Real estate');
  return context;
}

const listPercents = () => screen.getAllByLabelText(/^Share for/).map(({ props }) => props.value);
const getRow = (name) => within(screen.getByRole('button', { name }));

describe('list', () => {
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

    expect(screen.getByText('3 assets · $1,000.50 · €200')).toBeOnTheScreen();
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

  it('renders one row when one asset changes', async () => {
    const context = await openAssets([buildAsset({ id: 'barn' }), CAR, buildAsset()]);
    useAssetDeletion.mockClear();

    await writeRemoteRecord(context, 'asset', { ...CAR, estValue: '900.00' });

    expect(useAssetDeletion).toHaveBeenCalledTimes(1);
  });
});

describe('allocations', () => {
  it('splits evenly between two beneficiaries', async () => {
    await openHouse({ ana: '10.00', ben: '20.00' });

    await pressButton('Split evenly');

    expect(listPercents()).toEqual(['50.00', '50.00']);
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('gives the first of three beneficiaries the rounding remainder', async () => {
    await openHouse({ ana: '10.00', ben: '20.00', cai: '30.00' });

    await pressButton('Split evenly');

    expect(listPercents()).toEqual(['33.34', '33.33', '33.33']);
  });

  it('blocks Save above 100%', async () => {
    const { listServerRecords } = await openHouse({ ana: '10.00', ben: '20.00' });
    await fillField('Share for Ana Ruiz', '60');
    await fillField('Share for Ben Ruiz', '50');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Total exceeds 100%' })).toBeOnTheScreen();
    expect(listServerRecords('asset')[0].allocations[0].percent).toBe('10.00');
  });

  it('clears the error once the total is corrected', async () => {
    await openHouse({ ana: '50.00', ben: '50.00' });
    await fillField('Share for Ana Ruiz', '60');
    await pressButton('Save');

    await fillField('Share for Ben Ruiz', '40');

    expect(screen.queryByText('Total exceeds 100%')).not.toBeOnTheScreen();
  });

  it('warns below 100% and still saves', async () => {
    await openHouse({ ana: '100.00' });
    await fillField('Share for Ana Ruiz', '62%');
    expect(screen.getByText('38% isn’t assigned')).toBeOnTheScreen();

    await pressButton('Save');

    expect(getRow(/^House/).getByText('62% — incomplete')).toBeOnTheScreen();
  });

  it('names the cause of an invalid share', async () => {
    await openHouse({ ana: '50.00', ben: '50.00' });
    await fillField('Share for Ben Ruiz', '33.333');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Use no more than two decimals.' })).toBeOnTheScreen();
  });

  it('announces the running total', async () => {
    await openHouse({ ana: '50.00', ben: '50.00' });

    await pressButton('Remove Ben Ruiz');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Total, 50% — incomplete',
    );
  });

  it('assigns a person from the picker', async () => {
    const { listServerRecords } = await startAsset();
    await pressButton('Add a person or charity');
    await pressButton(/^Ben Ruiz/);

    await pressButton('Save');

    expect(listServerRecords('asset')[0].allocations).toEqual([
      { id: expect.any(String), beneficiaryId: 'ben', percent: '100.00' },
    ]);
  });

  it('creates a person from the search text of the picker', async () => {
    await openHouse({ ana: '100.00' });
    await pressButton('Add a person or charity');
    await fillField('Search', 'Valley Food Bank');
    await pressButton('Add someone new');
    await pressControl('radio', 'Charity');

    fireEvent.press(within(screen.getByLabelText('Add someone new')).getByLabelText('Save'));
    await flushUpdates();

    expect(screen.getByLabelText('Share for Valley Food Bank')).toHaveDisplayValue('50.00');
  });

  it('does not offer a person who has died', async () => {
    await openAssets([CAR], [BENEFICIARIES[0], { ...BENEFICIARIES[1], isDeceased: true }]);
    await pressButton(/^Subaru/);

    await pressButton('Add a person or charity');

    expect(screen.getByText(/Ruiz/)).toHaveTextContent('Ana Ruiz');
  });
});

describe('editor', () => {
  it('saves a new asset once after a double tap, in one storage write', async () => {
    const { server, services } = await startAsset();
    server.isReachable = false;
    const multiSet = jest.spyOn(services.asyncStorage, 'multiSet');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(multiSet.mock.calls).toEqual([[[expect.any(Array)]]]);
  });

  it('formats the value on blur', async () => {
    await openHouse();
    await fillField('Estimated value', '1.250.000,00');

    fireEvent(screen.getByLabelText('Estimated value'), 'blur');
    await flushUpdates();

    expect(screen.getByLabelText('Estimated value')).toHaveDisplayValue('1,250,000');
  });

  it('presets the transfer method by type', async () => {
    await startAsset();

    await pressControl('radio', 'Life insurance');

    expect(screen.getByRole('radio', { name: /^By a beneficiary form/ })).toBeChecked();
  });

  it('keeps a transfer method that the planner chose', async () => {
    await startAsset();
    await pressControl('radio', /^Through my will/);

    await pressControl('radio', 'Life insurance');

    expect(screen.getByRole('radio', { name: /^Through my will/ })).toBeChecked();
  });

  it('replaces the former primary home', async () => {
    const { listServerRecords } = await startAsset([buildAsset({ isPrimaryHome: true })]);
    await pressControl('switch', 'This is my primary home');

    await pressButton('Save');

    expect(listServerRecords('asset')).toMatchObject([
      { name: 'House', isPrimaryHome: false },
      { name: 'Cabin', isPrimaryHome: true },
    ]);
  });

  it('asks before discarding an edit', async () => {
    await startAsset();

    await pressButton('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the form when storage is full', async () => {
    const { services } = await startAsset();
    jest.spyOn(services.asyncStorage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/^We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
  });

  it('deletes an edited asset and closes without the discard question', async () => {
    await openHouse();
    await fillField('Name', 'Cabin');
    await pressButton('Delete asset');

    await pressButton('Delete');

    expect(screen.getByText('Add your first asset')).toBeOnTheScreen();
  });
});

describe('a change on another device during an edit', () => {
  it('is merged with the edited fields', async () => {
    const context = await openHouse();
    await fillField('Name', 'Cabin');
    await writeRemoteRecord(context, 'asset', buildAsset({ name: 'Barn', estValue: '5.00' }));
    expect(screen.getByText('Changed on another device')).toBeOnTheScreen();

    await pressButton('Save');

    expect(context.listServerRecords('asset')).toMatchObject([{ name: 'Cabin', estValue: '5.00' }]);
  });

  it('offers to save a deleted asset as new', async () => {
    const context = await openHouse({ ana: '100.00' });
    await fillField('Name', 'Cabin');
    await deleteRemoteRecord(context, 'asset', 'house');

    await pressButton('Save as new');

    expect(context.listServerRecords('asset')).toMatchObject([{ name: 'Cabin' }]);
  });

  it('drops the share of a deleted person and keeps the typed ones', async () => {
    const context = await openHouse({ ana: '50.00', ben: '50.00' });
    await fillField('Share for Ben Ruiz', '40');

    await deleteRemoteRecord(context, 'beneficiary', 'ana');

    expect(listPercents()).toEqual(['40']);
  });
});
