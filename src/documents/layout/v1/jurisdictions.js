import { STATE_NAMES } from '../../../constants/regions';

const COMMONWEALTHS = ['KY', 'MA', 'PA', 'VA'];

/** Returns the name for use in a sentence: "Ohio", "the District of Columbia". */
export function formatStateName(region) {
  return region === 'DC' ? `the ${STATE_NAMES.DC}` : STATE_NAMES[region];
}

/** Returns "State of Ohio", "Commonwealth of Virginia" or "District of Columbia". */
export function formatJurisdiction(region) {
  if (region === 'DC') return STATE_NAMES.DC;
  return `${COMMONWEALTHS.includes(region) ? 'Commonwealth' : 'State'} of ${STATE_NAMES[region]}`;
}
