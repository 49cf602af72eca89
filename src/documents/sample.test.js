import { CURRENT_DATE } from '../../test/documentText';
import { DOCUMENT_TYPES } from '../constants/records';
import { STATE_NAMES } from '../constants/regions';
import { getTemplateVersion, renderDocumentHtml, validatePlan } from './pipeline';
import { buildSampleInput, buildSamplePlan } from './sample';

const REGIONS = Object.keys(STATE_NAMES);

describe.each(DOCUMENT_TYPES)('sample %s', (type) => {
  it('is blocked in no state', () => {
    const findings = REGIONS.flatMap((region) =>
      validatePlan(type, buildSamplePlan(region, CURRENT_DATE), CURRENT_DATE),
    );

    expect(findings.filter((finding) => finding.isBlocking)).toEqual([]);
  });

  it.each(REGIONS)('renders for the made-up household in %s', (region) => {
    const parts = renderDocumentHtml(
      type,
      getTemplateVersion(type),
      buildSampleInput(type, region, CURRENT_DATE),
    );

    expect(parts.map((part) => part.html).join('')).toContain('Alex Sample');
  });
});

it('has no sample of a document that is unavailable', () => {
  expect(buildSampleInput('poa_financial', 'OTHER', CURRENT_DATE)).toBeNull();
});

it('shows the other three documents as signed in the sample estate plan', () => {
  const { documents } = buildSampleInput('estate_plan', 'CO', CURRENT_DATE);

  expect(documents.map(({ signedCopy }) => signedCopy.isCurrent)).toEqual([true, true, true]);
});
