import floridaPlan from '../../../../dev/plans/blended-florida.json';
import coloradoPlan from '../../../../dev/plans/family-colorado.json';
import newYorkPlan from '../../../../dev/plans/partners-new-york.json';
import { CURRENT_DATE, renderDocumentText } from '../../../../test/documentText';
import { updateProfile } from '../../../../test/planEdits';
import { STATE_NAMES } from '../../../constants/regions';
import { buildDocumentInput, buildSigningGuide } from '../../pipeline';

const REGIONS = Object.keys(STATE_NAMES).sort();

function renderWill(region) {
  return renderDocumentText('will', updateProfile(coloradoPlan, { region })).instrument;
}

/** Returns the codes, separated by spaces, of the regions whose will satisfies `predicate`. */
function findRegions(predicate) {
  return REGIONS.filter((region) => predicate(renderWill(region))).join(' ');
}

function buildGuide(plan) {
  return buildSigningGuide('will', '1', buildDocumentInput('will', plan, CURRENT_DATE));
}

it.each(REGIONS)('in %s ends with the testator’s signature and two witnesses', (region) => {
  expect(renderWill(region)).toMatch(
    /given full effect\.\nSignature\n.*\nElena Sofía Moreno, Testator\n[^]*Signature of Witness 1[^]*Signature of Witness 2/,
  );
});

it('omits the notary only where no notarized self-proof is used', () => {
  expect(findRegions((text) => !text.includes('Signature of Notary Public'))).toBe(
    'CA DC IL IN MD NV OH WA',
  );
});

it('omits a separate self-proof only where the will itself serves as proof', () => {
  expect(findRegions((text) => !text.includes('Self-Proving'))).toBe('CA DC IL LA MD OH');
});

it('uses a declaration under penalty of perjury where the self-proof is unsworn', () => {
  expect(findRegions((text) => text.includes('declares under penalty of perjury'))).toBe(
    'CA DC IL IN MD NV WA',
  );
});

it('has only the witnesses sign the self-proof where the statute says so', () => {
  expect(findRegions((text) => /Self-Proving(?!.*, Testator)/s.test(text))).toBe(
    'AR CT MS NV NY OR RI TN WA WV',
  );
});

it('limits the will to the planner’s half in community property states', () => {
  expect(findRegions((text) => text.includes('my own one-half interest'))).toBe(
    'AZ CA ID LA NM NV TX WA WI',
  );
});

it.each([
  ['AL', 'is under 19 and has no living parent'],
  ['CA', 'Independent Administration of Estates Act'],
  ['CA', 'penalty of perjury under the laws of the State of California'],
  ['CO', 'as personal representative of this will'],
  ['DC', 'The law of the District of Columbia governs'],
  ['GA', 'not in lieu of, year’s support'],
  ['GA', 'O.C.G.A. § 53-12-261'],
  ['IL', 'I direct independent administration'],
  ['IN', 'without court supervision under Indiana Code § 29-1-7.5-2'],
  [
    'LA',
    'has declared or signified that this instrument is the testator’s testament and has signed it at the end and on each separate page',
  ],
  ['LA', 'in the Parish of'],
  ['LA', 'Ana Ruiz (my sibling) as tutor'],
  ['LA', 'If a named legatee does not survive me'],
  ['LA', 'the legitime that Louisiana law reserves'],
  ['MI', 'had sufficient mental capacity'],
  ['MO', '§ 473.780'],
  ['MS', 'is under 21 and has no living parent'],
  ['MS', 'Signature of Witness 2\nPrinted name\nHome address\nSeverally subscribed'],
  ['NH', 'the witnesses, who under oath do swear as follows:'],
  ['NM', 'it clearly and accurately expresses the testator’s wishes'],
  ['PA', 'domiciled in the Commonwealth of Pennsylvania'],
  ['TN', 'Tennessee Code § 35-50-110'],
  ['TX', 'David Moreno (my spouse) as independent executor'],
  ['TX', 'no action be had in the probate court'],
  ['TX', 'Before me, the undersigned authority'],
  ['VA', 'Virginia Code § 64.2-105'],
  ['WA', 'nonintervention powers'],
  ['WA', 'disposes of a nonprobate asset'],
  ['WI', 'interest in our marital property'],
])('in %s prints %j', (region, expectedText) => {
  expect(renderWill(region)).toContain(expectedText);
});

describe('the signing guide', () => {
  it.each([
    ['CO', 'In Colorado: sign with two witnesses.'],
    ['DC', 'In the District of Columbia: sign with two witnesses.'],
    ['LA', 'In Louisiana: sign every page before a notary and two witnesses.'],
  ])('summarizes %s in one line', (region, expectedSummary) => {
    expect(buildGuide(updateProfile(coloradoPlan, { region })).summary).toBe(expectedSummary);
  });

  it('names the partner, but no organization, as someone who must not witness', () => {
    expect(buildGuide(newYorkPlan).excludedWitnessNames).toEqual(['Jo Okafor', 'Wei Chen']);
  });

  it('says to sign in full', () => {
    expect(buildGuide(floridaPlan).steps[3]).toContain('sign your name in full');
  });

  it('says that only the affidavit needs a notary', () => {
    expect(buildGuide(floridaPlan).attendees[2]).toContain('Only the affidavit needs a notary.');
  });

  it('warns that an interested witness can void an Arizona will', () => {
    expect(buildGuide(updateProfile(coloradoPlan, { region: 'AZ' })).witnessRule).toContain(
      'can void the whole will',
    );
  });
});
