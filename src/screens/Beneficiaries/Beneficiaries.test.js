import { screen } from '@testing-library/react-native';

import familyPlan from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary, buildPlan } from '../../../test/builders';
import {
  fillField,
  flushUpdates,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openBeneficiaries(plan) {
  const context = await renderApp({ plan });
  await openTab('Beneficiaries');
  const findRecord = (type, id) => context.listServerRecords(type).find((item) => item.id === id);
  return { ...context, findRecord };
}

async function startBeneficiary() {
  const context = await openBeneficiaries();
  await pressButton('Add beneficiary');
  await fillField('Full name', 'Ana Ruiz');
  return context;
}

const getNotifiableSwitch = () =>
  screen.getByRole('switch', { name: 'May be notified by monitoring' });

describe('list', () => {
  it('shows the empty state to a new account', async () => {
    await openBeneficiaries();

    expect(screen.getByText('Add the people you want to inherit')).toBeOnTheScreen();
  });

  it('shows the shares of a child and offers to add contact details', async () => {
    await openBeneficiaries(familyPlan);

    expect(screen.getByRole('button', { name: /^Mia/ })).toHaveTextContent(
      /Child · 2 assets · 25%, 31%Add contact details$/,
    );
  });

  it('lists the closest relatives first', async () => {
    await openBeneficiaries(familyPlan);

    expect(screen.getAllByText(/Moreno|Ruiz/).map((name) => name.props.children)).toEqual([
      'David Moreno',
      'Leo Moreno',
      'Mia Moreno',
      'Carmen Ruiz',
      'Ana Ruiz',
    ]);
  });

  it('says that the will names someone who has only a cash gift', async () => {
    await openBeneficiaries(familyPlan);

    expect(screen.getByText('Charity · Named in your will')).toBeOnTheScreen();
  });

  it('searches by relationship', async () => {
    await openBeneficiaries(familyPlan);

    await fillField('Search', 'spouse');

    expect(screen.getByText(/Moreno/)).toHaveTextContent('David Moreno');
  });
});

describe('editor', () => {
  it('asks for an e-mail or phone when only a name is entered', async () => {
    await startBeneficiary();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Add an e-mail or phone number.' })).toBeOnTheScreen();
  });

  it('clears the contact error once a phone is typed', async () => {
    await startBeneficiary();
    await pressButton('Save');

    await fillField('Phone', '202.555.0142');

    expect(screen.queryByText('Add an e-mail or phone number.')).not.toBeOnTheScreen();
  });

  it('shows the check mark and the toast, with a haptic, after a phone is added', async () => {
    const { services } = await startBeneficiary();
    await pressButton('Save');
    await fillField('Phone', '(202) 555-0142');

    await pressButton('Save');

    expect(screen.getByRole('img', { name: 'Details saved' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Saved' })).toBeOnTheScreen();
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('returns to the list after the check mark', async () => {
    await startBeneficiary();
    await pressControl('radio', 'Friend');
    await fillField('E-mail', 'ana@example.com');
    await pressButton('Save');

    await flushUpdates(1000);

    expect(screen.getByText('Friend · No assets yet')).toBeOnTheScreen();
  });

  it('turns off and disables notification when the contact details are removed', async () => {
    await openBeneficiaries(buildPlan({ beneficiaries: [buildBeneficiary()] }));
    await pressButton(/^Ana/);

    await fillField('E-mail', '');

    expect(getNotifiableSwitch()).not.toBeChecked();
    expect(getNotifiableSwitch()).toBeDisabled();
  });

  it.each([
    [
      'David',
      [
        'Roth IRA',
        '100% · Passes outside your will',
        'Everything else',
        'Your personal representative',
      ],
    ],
    ['Ana', ['Your children’s guardian', 'Backup personal representative']],
    ['Valley', ['Cash gift', '$2,500 · In your will']],
  ])('lists the shares and roles of %s', async (name, expectedTexts) => {
    await openBeneficiaries(familyPlan);

    await pressButton(new RegExp(`^${name}`));

    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it('gives nothing to a person who has died', async () => {
    const { findRecord } = await openBeneficiaries(familyPlan);
    await pressButton(/^David/);
    await pressControl('switch', 'This person has died');

    await pressButton('Save');

    expect(findRecord('asset', 'ira').allocations).toEqual([]);
    expect(findRecord('document', 'will').answers.residuaryShares).toEqual([]);
  });
});

describe('deletion', () => {
  it('states the consequence', async () => {
    await openBeneficiaries(familyPlan);

    await performAccessibilityAction(/^David/, 'delete');

    expect(screen.getByText(/^David has a share in 2 assets/)).toBeOnTheScreen();
  });

  it('marks the affected assets as incomplete', async () => {
    await openBeneficiaries(familyPlan);
    await pressButton(/^David/);
    await pressButton('Delete beneficiary');
    await pressButton('Delete');

    await openTab('Assets');

    expect(screen.getByRole('button', { name: /^House/ })).toHaveTextContent(/50% — incomplete/);
  });

  it('keeps the editor and its unsaved edit when a child is left out', async () => {
    await openBeneficiaries(familyPlan);
    await pressButton(/^Mia/);
    await fillField('Full name', 'Mia Vega');
    await pressButton('Delete beneficiary');

    await pressButton('Leave out of my will');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mia Vega');
  });

  it('can instead keep a child in the plan and leave them out of the will', async () => {
    const { findRecord } = await openBeneficiaries(familyPlan);
    await performAccessibilityAction(/^Mia/, 'delete');

    await pressButton('Leave out of my will');

    expect(screen.getByText('Child · Left out of your will')).toBeOnTheScreen();
    expect(findRecord('document', 'will').answers).toMatchObject({
      executorId: 'david',
      contingentShares: [{ beneficiaryId: 'leo', percent: '50.00' }],
      excludedBeneficiaryIds: ['mia'],
    });
  });
});
