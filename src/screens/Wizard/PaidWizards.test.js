import { screen } from '@testing-library/react-native';

import family from '../../../dev/plans/family-colorado.json';
import { updateProfile } from '../../../test/planEdits';
import {
  fillField,
  flushUpdates,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  selectDate,
} from '../../../test/renderApp';
import { chooseAnswer, pressNext, renderWizard } from '../../../test/renderWizard';
import { navigationRef } from '../../navigation/navigationRef';

const newFamily = { ...family, documents: [] };

async function answerSteps(answers) {
  for (const answer of answers) {
    await chooseAnswer(answer);
    await pressNext();
  }
}

it('creates a financial power of attorney', async () => {
  const { getDocument } = await renderWizard('poa_financial', newFamily);

  await answerSteps(['Ana Ruiz', 'David Moreno']);
  await pressButton('Clear all');
  await pressControl('checkbox', /^Banking/);
  await pressNext();
  await pressControl('checkbox', /^Gifts/);
  await pressNext();
  await chooseAnswer('On a date I choose');
  await selectDate('Start date', '2027-03-01');
  await pressNext();
  await answerSteps(['No, end it then']);
  await pressNext();
  await pressButton('Create my document');
  await flushUpdates();

  expect(getDocument().inputSnapshot).toMatchObject({
    agent: { id: 'ana' },
    alternateAgent: { id: 'david' },
    powers: ['banking'],
    specialPowers: ['gifts'],
    effectiveDate: '2027-03-01',
    durable: false,
  });
});

it('creates a health care power of attorney', async () => {
  const { getDocument } = await renderWizard('poa_healthcare', newFamily);

  await answerSteps(['David Moreno', 'No backup']);
  await pressNext(2);
  await answerSteps(['allow a natural death', 'give me tube feeding', 'Yes, I’m a donor']);
  await fillField('Instructions (optional)', 'Call Father Luis.');
  await pressNext();
  await pressButton('Create my document');
  await flushUpdates();

  expect(getDocument().inputSnapshot).toMatchObject({
    agent: { id: 'david' },
    alternateAgent: null,
    effectiveCondition: 'on_incapacity',
    lifeSupport: 'withhold',
    artificialNutrition: 'provide',
    organDonation: 'yes',
    instructions: 'Call Father Luis.',
  });
});

it('creates an estate plan', async () => {
  const { getDocument } = await renderWizard('estate_plan', newFamily);

  await answerSteps(['Show estimated values']);
  await fillField('Message (optional)', 'Thank you.');
  await pressNext();
  await pressButton('Create my estate plan');
  await flushUpdates();

  expect(getDocument().inputSnapshot).toMatchObject({
    includeValues: true,
    executorMessage: 'Thank you.',
  });
});

it('offers only the start that Florida allows, and says why', async () => {
  await renderWizard('poa_financial', updateProfile(family, { region: 'FL' }), 'effective');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^As soon as I sign/);
  expect(screen.getByText(/^Florida law doesn’t allow/)).toBeOnTheScreen();
});

it('says on the first step that New York gets an official form guide', async () => {
  await renderWizard('poa_financial', updateProfile(newFamily, { region: 'NY' }));

  expect(screen.getByText('New York requires its own wording')).toBeOnTheScreen();
});

describe('a draft without an entitlement', () => {
  beforeEach(async () => {
    await renderApp({ plan: family });
    await navigateTo('Wizard', { type: 'poa_financial', stepId: 'agent' });
  });

  it('opens as a read-only Review', () => {
    expect(screen.getByText('David is your agent')).toBeOnTheScreen();
    expect(screen.queryByText('Change')).toBeNull();
  });

  it('leads to the Paywall', async () => {
    await pressButton('Unlock to continue');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { type: 'poa_financial' },
    });
  });
});
