import coloradoPlan from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary } from '../../../test/builders';
import { describeChanges } from '../../../test/documentChanges';
import { markGenerated } from '../../../test/generatedPlans';
import {
  addPerson,
  deletePerson,
  updateAnswers,
  updateAsset,
  updatePerson,
  updateProfile,
} from '../../../test/planEdits';
import { getAnswers } from '../shared/context';

const plan = markGenerated(markGenerated(coloradoPlan, 'poa_financial'), 'poa_healthcare');

describe.each(['poa_financial', 'poa_healthcare'])('%s', (type) => {
  it.each([
    ['an asset is renamed', updateAsset(plan, 'house', { name: 'Cabin' })],
    ['a person is added', addPerson(plan, buildBeneficiary({ id: 'new' }))],
    [
      'the powers are reordered',
      updateAnswers(plan, type, { powers: [...getAnswers(type, plan).powers].reverse() }),
    ],
    ['an unused start date changes', updateAnswers(plan, type, { effectiveDate: '2028-01-01' })],
  ])('stays current when %s', (_, changedPlan) => {
    expect(describeChanges(type, changedPlan)).toEqual([]);
  });

  it.each([
    ['Your agent is now Carmen Ruiz.', updateAnswers(plan, type, { agentId: 'carmen' })],
    [
      'Your backup agent is now Carmen Ruiz.',
      updateAnswers(plan, type, { alternateAgentId: 'carmen' }),
    ],
    ['David Moreno is no longer your agent.', deletePerson(plan, 'david')],
    ['Ana Ruiz is no longer your backup agent.', updatePerson(plan, 'ana', { isDeceased: true })],
    ['“Ana Ruiz” is now “Ana Diaz”.', updatePerson(plan, 'ana', { fullName: 'Ana Diaz' })],
    [
      'Your relationship to David Moreno changed.',
      updatePerson(plan, 'david', { relationship: 'other' }),
    ],
    ['Your state is now Texas.', updateProfile(plan, { region: 'TX' })],
    ['You now live outside the 50 states and DC.', updateProfile(plan, { region: 'OTHER' })],
    ['You changed what your agent can do.', updateAnswers(plan, type, { powers: [] })],
    [
      'You changed when this document starts.',
      updateAnswers(plan, type, { effectiveCondition: 'on_date', effectiveDate: '2028-01-01' }),
    ],
    ['You changed your instructions.', updateAnswers(plan, type, { instructions: 'Call Ana.' })],
  ])('reports %j', (expectedSentence, changedPlan) => {
    expect(describeChanges(type, changedPlan)).toEqual([expectedSentence]);
  });
});

it.each([
  ['poa_financial', { specialPowers: [] }, 'You changed your agent’s special powers.'],
  [
    'poa_financial',
    { durable: false },
    'You changed whether it continues if you’re incapacitated.',
  ],
  ['poa_healthcare', { lifeSupport: 'provide' }, 'You changed your choice on life support.'],
  [
    'poa_healthcare',
    { artificialNutrition: 'provide' },
    'You changed your choice on tube feeding.',
  ],
  ['poa_healthcare', { organDonation: 'no' }, 'You changed your choice on organ donation.'],
])('outdates %s on the answer %j', (type, answers, expectedSentence) => {
  expect(describeChanges(type, updateAnswers(plan, type, answers))).toEqual([expectedSentence]);
});

it('outdates only the health care power when the agent’s phone number changes', () => {
  const changedPlan = updatePerson(plan, 'david', { phone: '+12025550199' });

  expect(describeChanges('poa_financial', changedPlan)).toEqual([]);
  expect(describeChanges('poa_healthcare', changedPlan)).toEqual([
    'The phone number of David Moreno changed.',
  ]);
});
