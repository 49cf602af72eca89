import { OFFICIAL_FORM_REGIONS } from '../../test/poaText';
import { DOCUMENT_TYPES } from '../constants/records';
import { STATE_NAMES } from '../constants/regions';
import { getDocumentOffer } from './offers';

it('uses the state’s title and term for the agent', () => {
  expect(getDocumentOffer('poa_healthcare', 'FL')).toEqual({
    kind: 'document',
    title: 'Designation of Health Care Surrogate',
    agentTitle: 'surrogate',
    citation: 'Fla. Stat. §§ 765.202, 765.203',
    officialFormUrl: null,
  });
});

it('links the official text where the state prescribes its own', () => {
  expect(getDocumentOffer('poa_financial', 'NY')).toEqual({
    kind: 'official_form_guide',
    title: 'Statutory Short Form Power of Attorney',
    agentTitle: 'agent',
    citation: 'N.Y. Gen. Oblig. Law § 5-1513',
    officialFormUrl: 'https://www.nysenate.gov/legislation/laws/GOB/5-1513',
  });
});

it.each(DOCUMENT_TYPES)('offers a form guide for %s only where wording is prescribed', (type) => {
  const regions = Object.keys(STATE_NAMES).filter(
    (region) => getDocumentOffer(type, region).kind === 'official_form_guide',
  );

  expect(regions.sort()).toEqual(OFFICIAL_FORM_REGIONS[type] ?? []);
});

it('offers only the estate plan outside the 50 states and DC', () => {
  expect(DOCUMENT_TYPES.map((type) => getDocumentOffer(type, 'OTHER').kind)).toEqual([
    'unavailable',
    'unavailable',
    'unavailable',
    'document',
  ]);
});
