import { screen } from '@testing-library/react-native';

import { buildBeneficiary, buildPlan } from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  selectDate,
  writeRemoteRecord,
} from '../../../test/renderApp';
import { RootNavigator } from '../../navigation/RootNavigator';
import { PersonSheet } from './PersonSheet';

jest.mock('../../navigation/RootNavigator', () => ({ RootNavigator: jest.fn() }));

const onSaved = jest.fn();
const onClose = jest.fn();

function renderSheet(props) {
  RootNavigator.mockReturnValue(<PersonSheet onSaved={onSaved} onClose={onClose} {...props} />);
  return renderApp({ plan: buildPlan({ beneficiaries: props.person ? [props.person] : [] }) });
}

it('adds a spouse with only a name and reports the id', async () => {
  const { listServerRecords } = await renderSheet({ relationship: 'spouse' });
  await fillField('Full name', 'David Moreno');

  await pressButton('Save');

  expect(listServerRecords('beneficiary')).toMatchObject([
    {
      id: onSaved.mock.calls[0][0],
      fullName: 'David Moreno',
      relationship: 'spouse',
      formComplete: false,
      notifiable: false,
    },
  ]);
});

it('adds a child with a date of birth', async () => {
  const { listServerRecords } = await renderSheet({ relationship: 'child' });
  await fillField('Full name', 'Mia Moreno');
  await selectDate('Date of birth', '2017-03-21');

  await pressButton('Save');

  expect(listServerRecords('beneficiary')).toMatchObject([{ dob: '2017-03-21' }]);
});

it('adds a child who has died', async () => {
  const { listServerRecords } = await renderSheet({ relationship: 'child', canMarkDeceased: true });
  await fillField('Full name', 'Sam Moreno');
  await pressControl('switch', 'This person has died');

  await pressButton('Save');

  expect(listServerRecords('beneficiary')).toMatchObject([{ isDeceased: true }]);
});

it('keeps the other fields of an edited person', async () => {
  const { listServerRecords } = await renderSheet({ person: buildBeneficiary() });
  await fillField('Full name', 'Ana Vega');

  await pressButton('Save');

  expect(listServerRecords('beneficiary')).toMatchObject([
    { id: 'ana', fullName: 'Ana Vega', email: 'ana@example.com', notifiable: true },
  ]);
});

it('keeps an e-mail that another device changed during the edit', async () => {
  const context = await renderSheet({ person: buildBeneficiary() });
  await writeRemoteRecord(context, 'beneficiary', buildBeneficiary({ email: 'vega@example.com' }));

  await pressButton('Save');

  expect(context.listServerRecords('beneficiary')).toMatchObject([{ email: 'vega@example.com' }]);
});

it('asks before discarding a typed name', async () => {
  await renderSheet({ relationship: 'spouse' });
  await fillField('Full name', 'David');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('shows a failed save inside the sheet', async () => {
  const { services } = await renderSheet({ relationship: 'spouse' });
  jest.spyOn(services.asyncStorage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await fillField('Full name', 'David');

  await pressButton('Save');

  expect(screen.getByLabelText('Add your spouse')).toHaveTextContent(/We couldn’t save that/);
});
