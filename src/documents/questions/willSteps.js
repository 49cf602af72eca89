import { z } from 'zod';

import { isMarried, listLivingRelatives, listMinorChildren, listRelatives } from '../shared/people';
import { DEFAULT_LAPSE_RULE } from '../will/gifts';
import { listLivingPeople } from './context';
import { createChoiceField, createTextField } from './fields';
import { giftsStep, omissionsStep, petsStep } from './giftSteps';
import { createAlternateField, createFiduciaryField, createGuardianField } from './personFields';
import { contingentStep, residueStep } from './residueSteps';

export function listFamilyMembers(plan) {
  return ['spouse', 'partner', 'child', 'stepchild'].flatMap((relationship) =>
    listRelatives(plan, relationship),
  );
}

/** Returns spouse or partner if the marital status implies one and the plan has none, else null. */
export function getMissingRelationship(plan) {
  const isMissing = (relationship) => listLivingRelatives(plan, relationship).length === 0;
  if (isMarried(plan.profile) && isMissing('spouse')) return 'spouse';
  return plan.profile.maritalStatus === 'partnered' && isMissing('partner') ? 'partner' : null;
}

// The family is stored as beneficiary records, so this step has no answers.
const familyStep = {
  id: 'family',
  textKey: 'willQuestions:family',
  fields: [
    {
      kind: 'family',
      name: 'family',
      getValue: () => null,
      getSchema: ({ plan, findings }) =>
        z.custom(
          () => !findings.some((finding) => finding.code === 'spouse_not_named'),
          getMissingRelationship(plan) ? 'spouseRequired' : 'severalSpouses',
        ),
    },
  ],
  answerNames: [],
  buildAnswers: () => ({}),
};

function listWards({ plan, currentDate }) {
  return listMinorChildren(plan, currentDate);
}

export const WILL_STEPS = [
  familyStep,
  residueStep,
  contingentStep,
  {
    id: 'lapse',
    textKey: 'willQuestions:lapse',
    isFollowUp: true,
    isAsked: () => false,
    fields: [
      createChoiceField({
        name: 'lapseRule',
        defaultValue: DEFAULT_LAPSE_RULE,
        listOptions: () =>
          ['descendants', 'co_beneficiaries'].map((value) => ({
            value,
            textKey: `willQuestions:lapse.options.${value}`,
          })),
      }),
    ],
  },
  giftsStep,
  omissionsStep,
  petsStep,
  {
    id: 'guardian',
    textKey: 'willQuestions:guardian',
    isApplicable: (context) => listWards(context).length > 0,
    listSubjects: listWards,
    fields: [createGuardianField('guardianId')],
  },
  {
    id: 'alternateGuardian',
    textKey: 'willQuestions:alternateGuardian',
    isFollowUp: true,
    isApplicable: (context) =>
      listWards(context).length > 0 && context.storedAnswers.guardianId !== null,
    listSubjects: (context) => listLivingPeople(context, [context.answers.guardianId]),
    fields: [createGuardianField('alternateGuardianId', 'guardianId')],
  },
  {
    id: 'executor',
    textKey: 'willQuestions:executor',
    fields: [createFiduciaryField('executorId')],
  },
  {
    id: 'alternateExecutor',
    textKey: 'willQuestions:alternateExecutor',
    isFollowUp: true,
    listSubjects: (context) => listLivingPeople(context, [context.answers.executorId]),
    fields: [createAlternateField('alternateExecutorId', 'executorId')],
  },
  { id: 'wishes', textKey: 'willQuestions:wishes', fields: [createTextField('funeralWishes')] },
];
