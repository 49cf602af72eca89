import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import {
  deleteRemoteRecord,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const BENEFICIARIES = [
  buildBeneficiary(),
  buildBeneficiary({ id: 'ben', fullName: 'Ben Ruiz' }),
  buildBeneficiary({ id: 'cai', fullName: 'Cai Ruiz' }),
  buildBeneficiary({ id: 'dee', fullName: 'Dee Ruiz', isDeceased: true }),
];

async function openHouse(percentsByBeneficiaryId, beneficiaries = BENEFICIARIES) {
  const assets = [buildAsset({}, percentsByBeneficiaryId)];
  const context = await renderApp({ plan: buildPlan({ assets, beneficiaries }) });
  await openTab('Assets');
  await pressButton(/^House/);
  return context;
}

const listPercents = () => screen.getAllByLabelText(/^Share for/).map(({ props }) => props.value);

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

  expect(screen.getByRole('button', { name: /^House/ })).toHaveTextContent(/62% — incomplete/);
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
  const { listServerRecords } = await openHouse();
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

it('offers neither an assigned person nor one who has died', async () => {
  await openHouse({ ben: '50.00', cai: '50.00' });

  await pressButton('Add a person or charity');

  expect(screen.getByRole('button', { name: /^\w+ Ruiz/ })).toHaveTextContent(/Ana Ruiz/);
});

it('drops the share of a person deleted on another device and keeps the typed ones', async () => {
  const context = await openHouse({ ana: '50.00', ben: '50.00' });
  await fillField('Share for Ben Ruiz', '40');

  await deleteRemoteRecord(context, 'beneficiary', 'ana');

  expect(listPercents()).toEqual(['40']);
});

it('offers no 101st share', async () => {
  const beneficiaries = Array.from({ length: 100 }, (_, index) =>
    buildBeneficiary({ id: `p${index}` }),
  );

  await openHouse(Object.fromEntries(beneficiaries.map(({ id }) => [id, '1.00'])), beneficiaries);

  expect(screen.getByText('You can split this among up to 100 people.')).toBeOnTheScreen();
  expect(screen.queryByText('Add a person or charity')).not.toBeOnTheScreen();
});
