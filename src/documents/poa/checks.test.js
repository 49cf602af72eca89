import { CURRENT_DATE } from '../../../test/documentText';
import { deletePerson, updateProfile } from '../../../test/planEdits';
import { buildPoaPlan } from '../../../test/poaText';
import { i18n } from '../../locales/i18n';
import { validatePlan } from '../pipeline';

/** Returns one line per finding: its effect, code, fix and translated title. */
function describeFindings(type, plan) {
  return validatePlan(type, plan, CURRENT_DATE).map(
    ({ code, isBlocking, fix, textKey, params }) => {
      const title = i18n.t(`${textKey}.title`, params);
      return `${isBlocking ? 'blocks' : 'advises'} ${code} at ${fix.stepId ?? 'profile'}: ${title}`;
    },
  );
}

describe.each(['poa_financial', 'poa_healthcare'])('%s', (type) => {
  it('finds nothing in a complete plan', () => {
    expect(describeFindings(type, buildPoaPlan(type, 'CO'))).toEqual([]);
  });

  it.each([
    [{ agentId: null }, 'blocks fiduciary_missing at agent: Choose an agent'],
    [{ agentId: 'mia' }, 'blocks fiduciary_minor at agent: Mia is too young for this role'],
    [
      { alternateAgentId: 'leo' },
      'blocks fiduciary_minor at alternateAgent: Leo is too young for this role',
    ],
    [
      { agentId: 'food-bank' },
      'blocks fiduciary_ineligible at agent: Valley Food Bank can’t take this role',
    ],
    [{ alternateAgentId: null }, 'advises alternate_missing at alternateAgent: No backup agent'],
    [{ powers: [] }, 'blocks answer_missing at powers: Choose what your agent can do'],
    [{ powers: ['unknown'] }, 'blocks answer_missing at powers: Choose what your agent can do'],
    [{ effectiveCondition: null }, 'blocks answer_missing at effective: Choose when this starts'],
    [{ effectiveCondition: 'on_date' }, 'blocks answer_missing at effective: Choose a start date'],
    [
      { instructions: 'My SSN is 123-45-6789.' },
      'advises secret_in_text at instructions: This looks like a private number or phrase',
    ],
  ])('reports the answer %j', (answers, expectedFinding) => {
    expect(describeFindings(type, buildPoaPlan(type, 'IL', answers))).toEqual([expectedFinding]);
  });

  it('blocks when the agent was deleted', () => {
    expect(describeFindings(type, deletePerson(buildPoaPlan(type, 'CO'), 'david'))).toEqual([
      'blocks person_deleted at agent: Someone you chose was deleted',
    ]);
  });

  it('blocks outside the 50 states and DC', () => {
    expect(describeFindings(type, buildPoaPlan(type, 'OTHER'))).toEqual([
      'blocks region_unsupported at profile: Not available where you live',
    ]);
  });

  it('advises a planner who is under the state’s age of majority', () => {
    const plan = updateProfile(buildPoaPlan(type, 'NE'), { dob: '2008-06-01' });

    expect(describeFindings(type, plan)).toEqual([
      'advises planner_minor at profile: You may need to sign again at 19',
    ]);
  });
});

it.each([
  ['FL', { effectiveCondition: 'on_incapacity' }, 'effective: This has to start when you sign'],
  [
    'FL',
    { effectiveCondition: 'on_date', effectiveDate: '2027-03-01' },
    'effective: This has to start when you sign',
  ],
  [
    'FL',
    { specialPowers: ['gifts', 'delegation'] },
    'specialPowers: Your agent can’t hand over the job',
  ],
  [
    'CO',
    { effectiveCondition: 'on_incapacity', durable: false },
    'durability: This would end the moment it starts',
  ],
])('blocks a financial power in %s with %j', (region, answers, expectedFinding) => {
  expect(describeFindings('poa_financial', buildPoaPlan('poa_financial', region, answers))).toEqual(
    [`blocks option_not_allowed at ${expectedFinding}`],
  );
});

it.each([
  [
    { effectiveCondition: 'immediately' },
    'option_not_allowed at effective: This starts only if you can’t decide',
  ],
  [{ durable: false }, 'option_not_allowed at durability: This has to last through incapacity'],
  [{ lifeSupport: null }, 'answer_missing at lifeSupport: Choose your wishes on life support'],
  [
    { artificialNutrition: null },
    'answer_missing at artificialNutrition: Choose your wishes on tube feeding',
  ],
  [
    { organDonation: null },
    'answer_missing at organDonation: Choose your wishes on organ donation',
  ],
])('blocks a health care power in Michigan with %j', (answers, expectedFinding) => {
  expect(describeFindings('poa_healthcare', buildPoaPlan('poa_healthcare', 'MI', answers))).toEqual(
    [`blocks ${expectedFinding}`],
  );
});
