import coloradoPlan from '../dev/plans/family-colorado.json';
import { STATE_NAMES } from '../src/constants/regions';
import { renderDocumentText } from './documentText';
import { updateAnswers, updateProfile } from './planEdits';

export const OFFICIAL_FORM_REGIONS = {
  poa_financial: ['CA', 'DC', 'DE', 'ME', 'NH', 'NY', 'PA'],
  poa_healthcare: ['AL', 'KS', 'KY', 'NH', 'OH', 'OR', 'RI', 'SC', 'TX', 'WI'],
};

/** Returns the regions in which power `type` is an instrument, not an official form guide. */
export function listInstrumentRegions(type) {
  return Object.keys(STATE_NAMES).filter((region) => !OFFICIAL_FORM_REGIONS[type].includes(region));
}

/** Returns the Colorado family's plan, moved to `region`, with `answers` changed for `type`. */
export function buildPoaPlan(type, region, answers = {}) {
  return updateAnswers(updateProfile(coloradoPlan, { region }), type, answers);
}

export function renderPoaText(type, region, answers) {
  return renderDocumentText(type, buildPoaPlan(type, region, answers));
}

export function countOccurrences(text, substring) {
  return text.split(substring).length - 1;
}
