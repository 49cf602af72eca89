import { z } from 'zod';

import { MIN_PLANNER_AGE } from '../constants/limits';
import { MARITAL_STATUSES } from '../constants/records';
import { OTHER_REGION, STATE_NAMES } from '../constants/regions';
import { calculateAge } from './dates';
import { nameSchema } from './fieldSchemas';

export function createProfileSchema(currentDate) {
  return z.object({
    legalName: nameSchema,
    dob: z
      .string('dobRequired')
      .refine((dob) => calculateAge(dob, currentDate) >= MIN_PLANNER_AGE, 'plannerUnderage'),
    region: z.enum([...Object.keys(STATE_NAMES), OTHER_REGION], 'regionRequired'),
    maritalStatus: z.enum(MARITAL_STATUSES, 'choiceRequired'),
  });
}

export function getProfileFormValues(profile = {}) {
  const { legalName = '', dob = null, region = null, maritalStatus = null } = profile;
  return { legalName, dob, region, maritalStatus };
}
