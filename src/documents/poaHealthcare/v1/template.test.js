import { countOccurrences, listInstrumentRegions, renderPoaText } from '../../../../test/poaText';

const ONE_WITNESS_REGIONS = ['AZ', 'DE', 'IL', 'UT'];
const NOTARY_REGIONS = 'AK AR AZ CA HI IA IN LA MN MO MS NC ND NE NJ NV SD TN WA WV WY'.split(' ');
const ACCEPTANCE_REGIONS = ['MI', 'ND'];

function renderText(region, answers) {
  return renderPoaText('poa_healthcare', region, answers);
}

describe.each(listInstrumentRegions('poa_healthcare'))('in %s', (region) => {
  const { instrument } = renderText(region);

  it('has a line for each witness', () => {
    expect(countOccurrences(instrument, 'Signature of Witness')).toBe(
      ONE_WITNESS_REGIONS.includes(region) ? 1 : 2,
    );
  });

  it('has a notary block only if the state uses one', () => {
    expect(instrument.includes('Certificate of Notary Public')).toBe(
      NOTARY_REGIONS.includes(region),
    );
  });

  it('takes separate initials for life support, tube feeding and organ donation', () => {
    expect(instrument).toMatch(
      /Life support\..*\nMy initials\n[^]*Tube feeding\..*\nMy initials\n[^]*Anatomical gift\..*\nMy initials\n/,
    );
  });

  it('has a line for the agent to sign only if the state demands an acceptance', () => {
    expect(instrument.includes('Signature of David Moreno')).toBe(
      ACCEPTANCE_REGIONS.includes(region),
    );
  });

  it('declares itself durable', () => {
    expect(instrument).toMatch(/Durability\. This (appointment is|is a) durable/i);
  });
});

it.each([
  [{ lifeSupport: 'withhold' }, 'I direct that life support be withheld or withdrawn'],
  [{ lifeSupport: 'provide' }, 'I want life support provided and continued'],
  [{ lifeSupport: 'agent_decides' }, 'to decide whether life support is provided'],
  [
    { artificialNutrition: 'withhold' },
    'I direct that artificial nutrition and hydration be withheld',
  ],
  [{ artificialNutrition: 'provide' }, 'I want artificial nutrition and hydration provided'],
  [{ organDonation: 'yes' }, 'I give any needed organs'],
  [{ organDonation: 'no' }, 'I refuse to make an anatomical gift'],
  [{ organDonation: 'agent_decides' }, 'to decide whether to make an anatomical gift'],
  [{ effectiveCondition: 'immediately' }, 'take effect immediately'],
  [{ effectiveCondition: 'on_date', effectiveDate: '2027-03-01' }, 'take effect on March 1, 2027'],
  [{ powers: ['treatment'] }, 'My surrogate may not choose or dismiss my health care providers.'],
  [{ agentId: 'carmen' }, 'Carmen Ruiz (my parent; telephone (202) 555-0142)'],
])('prints the answer %j', (answers, clause) => {
  expect(renderText('FL', answers).instrument).toContain(clause);
});

it('omits the HIPAA authorization when access to records was not granted', () => {
  expect(Object.keys(renderText('CO', { powers: ['treatment'] }))).toEqual(['guide', 'instrument']);
});

it.each([
  ['AZ', 'I intend this document to be my Health Care Power of Attorney.'],
  ['CA', 'I declare under penalty of perjury under the laws of California that both'],
  ['CA', 'Signature of either witness'],
  ['CA', 'Signature of patient advocate or ombudsman'],
  ['DC', 'shall not be affected by my subsequent incapacity'],
  ['HI', 'under penalty of false swearing'],
  ['ID', 'born on May 17, 1986'],
  ['ID', 'My mailing address and telephone number'],
  ['MA', 'determined under section 6 of chapter 201D'],
  ['MI', 'exercisable only when I am unable to participate'],
  ['MI', 'This authority remains exercisable after my death.'],
  ['MI', 'MCL 333.20201'],
  ['MO', 'UNCERTAIN WHETHER I AM DEAD OR ALIVE'],
  ['MS', 'pursuant to Section 97-9-61'],
  ['MS', 'I declare under penalty of perjury that the principal appeared to be of sound mind'],
  ['NE', 'I am at least 19 years old.'],
  ['NE', 'The principal’s attending physician is not the attorney in fact.'],
  ['NY', 'knows my wishes about artificial nutrition and hydration'],
  ['OK', 'an advance directive for health care under 63 O.S. § 3101.4'],
  ['TN', 'Tennessee Health Care Decisions Act'],
  ['VT', 'I have explained the nature and effect of this advance directive'],
  ['WV', 'SHALL BECOME EFFECTIVE ONLY UPON MY INCAPACITY'],
  ['WV', 'signed and acknowledged it in the presence of the principal and me'],
  ['WY', 'under penalty of perjury under the laws of Wyoming'],
])('prints the clause that %s needs: %j', (region, clause) => {
  expect(renderText(region).instrument).toContain(clause);
});

it.each([
  ['CO', 'The law of Colorado doesn’t require them'],
  ['CT', 'Your health care representative must not sign anywhere on the document.'],
  ['FL', 'No notary is needed.'],
  ['NC', 'In North Carolina: sign with two witnesses and a notary.'],
  ['TN', 'In Tennessee: sign with two witnesses or a notary.'],
])('says in the signing guide for %s: %j', (region, sentence) => {
  expect(renderText(region).guide).toContain(sentence);
});

it('keeps the released wording', () => {
  expect(
    renderText('MI', { instructions: 'I would like to be cared for at home.' }),
  ).toMatchSnapshot();
});
