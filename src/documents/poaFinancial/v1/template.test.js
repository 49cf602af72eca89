import { countOccurrences, listInstrumentRegions, renderPoaText } from '../../../../test/poaText';
import { FINANCIAL_POWERS, SPECIAL_POWERS } from '../../poa/choices';

const WITNESS_COUNTS = {
  AZ: 1,
  CT: 2,
  FL: 2,
  GA: 1,
  IL: 1,
  IN: 2,
  LA: 2,
  MD: 2,
  MI: 2,
  SC: 2,
  WA: 2,
};

function renderText(region, answers) {
  return renderPoaText('poa_financial', region, answers);
}

describe.each(listInstrumentRegions('poa_financial'))('in %s', (region) => {
  const { instrument } = renderText(region, { specialPowers: ['gifts', 'disclaimers'] });

  it('has a line for each witness that the state demands', () => {
    expect(countOccurrences(instrument, 'Signature of Witness')).toBe(WITNESS_COUNTS[region] ?? 0);
  });

  it('has one notary block', () => {
    expect(countOccurrences(instrument, 'Signature of Notary Public')).toBe(1);
  });

  it('has a line for initials beside each special power', () => {
    expect(countOccurrences(instrument, 'My initials\n')).toBe(2);
  });

  it('has an acceptance for the agent and the successor to sign', () => {
    expect(instrument).toMatch(
      /I accept appointment.*Signature of David Moreno.*Signature of Ana Ruiz/s,
    );
  });

  it('declares itself durable', () => {
    expect(instrument).toMatch(/Durability\. This is a durable power of attorney\./i);
  });
});

describe('powers', () => {
  it('withholds each subject that was not chosen', () => {
    expect(renderText('CO').instrument).toContain(
      'I grant no general authority over these subjects: commodities and options; operation of a business; estates, trusts and other beneficial interests.',
    );
  });

  it('forbids gifts expressly when no special power was chosen', () => {
    const { instrument } = renderText('TN', { specialPowers: [] });

    expect(instrument).toMatch(/may not do any of the following: .*make a gift of my property/);
  });

  it('takes no initials when no special power was chosen', () => {
    expect(renderText('TN', { specialPowers: [] }).instrument).not.toContain('My initials');
  });

  it('takes separate initials for creating a trust and for changing one', () => {
    const { instrument } = renderText('FL', { specialPowers: ['trusts'] });

    expect(countOccurrences(instrument, 'My initials\n')).toBe(2);
  });
});

describe('start and durability', () => {
  it('prints the chosen start date', () => {
    const { instrument } = renderText('CO', {
      effectiveCondition: 'on_date',
      effectiveDate: '2027-03-01',
    });

    expect(instrument).toContain(
      'becomes effective on March 1, 2027, or when I sign it if that is later',
    );
  });

  it('adds a HIPAA authorization to a power that starts on incapacity', () => {
    expect(Object.keys(renderText('CO', { effectiveCondition: 'on_incapacity' }))).toEqual([
      'guide',
      'instrument',
      'hipaa',
    ]);
  });

  it('never calls a nondurable power durable', () => {
    const { instrument } = renderText('MO', { durable: false });

    expect(instrument).toContain('This power of attorney is not durable.');
    expect(instrument).not.toMatch(/\bdurable power/i);
  });
});

it.each([
  ['AZ', 'Being first duly sworn, I declare to the undersigned authority that I sign'],
  ['AZ', 'in the principal’s presence and hearing'],
  ['AZ', 'subscribed, sworn to and acknowledged before me by Elena Sofía Moreno'],
  ['FL', 'except as provided in chapter 709, Florida Statutes'],
  ['FL', 'authority to conduct banking transactions as provided in section 709.2208(1)'],
  ['FL', 'only with the joinder of my spouse'],
  ['GA', 'I attest that signing'],
  ['KS', 'UNCERTAIN WHETHER I AM DEAD OR ALIVE'],
  ['LA', 'passed as an authentic act'],
  ['LA', 'as my mandatary'],
  ['MD', 'under the Maryland General and Limited Power of Attorney Act'],
  ['MI', 'financial account in a foreign country'],
  ['MO', 'SHALL NOT TERMINATE IF I BECOME DISABLED OR INCAPACITATED'],
  ['NJ', 'C.46:2B-11'],
  ['SC', 'my agent may not act until it is recorded'],
  ['TX', 'under the Texas Durable Power of Attorney Act'],
])('prints the clause that %s needs: %j', (region, clause) => {
  expect(renderText(region).instrument).toContain(clause);
});

describe('signing guide', () => {
  it.each([
    ['TX', 'A notary public. This is required.'],
    ['CO', 'The law of Colorado doesn’t require one, but banks and land records offices do.'],
    ['FL', 'In Florida: sign with two witnesses and a notary.'],
    ['MI', 'David Moreno must sign the acceptance before acting for you.'],
  ])('says in %s: %j', (region, sentence) => {
    expect(renderText(region).guide).toContain(sentence);
  });

  it('names both agents as people who must not witness', () => {
    expect(renderText('IL').guide).toContain('Who must not witness\nDavid Moreno; Ana Ruiz');
  });
});

it('keeps the released wording', () => {
  const answers = {
    powers: FINANCIAL_POWERS,
    specialPowers: SPECIAL_POWERS,
    effectiveCondition: 'on_incapacity',
    instructions: 'Sell my home only if my care requires it.',
  };

  expect(renderText('IL', answers)).toMatchSnapshot();
});
