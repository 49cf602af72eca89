import { z } from 'zod';

import { FINANCIAL_POWERS, HEALTHCARE_POWERS } from '../poa/choices';
import { getAllowedChoices } from '../poa/restrictions';
import { listLivingPeople } from './context';
import { createChecklistField, createChoiceField, createTextField } from './fields';
import { createAlternateField, createFiduciaryField } from './personFields';

function getChoices(name, { type, plan, answers }) {
  return getAllowedChoices(type, name, plan.profile.region, answers);
}

/** Returns the properties of a field that offers only what the planner's state allows. */
function restrictToState(name) {
  return {
    name,
    listOptions: (context) =>
      getChoices(name, context).values.map((value) => ({
        value,
        textKey: `poaOptions:${name}.${value}`,
      })),
    getRestriction: (context) => getChoices(name, context).reason,
  };
}

function createStep(id, fields, properties) {
  return { id, textKey: `poaQuestions:${id}`, fields, ...properties };
}

function createPowersStep(powers) {
  return createStep('powers', [
    createChecklistField({
      ...restrictToState('powers'),
      defaultValue: powers,
      canSelectAll: true,
      getSchema: () => z.array(z.string()).min(1, 'powerRequired'),
    }),
  ]);
}

function createEffectiveStep(defaultValue) {
  return createStep('effective', [
    createChoiceField({ ...restrictToState('effectiveCondition'), defaultValue }),
    {
      kind: 'date',
      name: 'effectiveDate',
      isVisible: (values) => values.effectiveCondition === 'on_date',
      getValue: ({ answers }) => answers.effectiveDate ?? null,
      getSchema: () => z.iso.date('startDateRequired'),
    },
  ]);
}

// No answer is suggested for these: each must be the planner's own choice.
function createWishStep(id, properties) {
  return createStep(id, [createChoiceField(restrictToState(id))], properties);
}

const AGENT_STEPS = [
  createStep('agent', [createFiduciaryField('agentId')]),
  createStep('alternateAgent', [createAlternateField('alternateAgentId', 'agentId')], {
    isFollowUp: true,
    listSubjects: (context) => listLivingPeople(context, [context.answers.agentId]),
  }),
];

const durabilityStep = createStep(
  'durability',
  [createChoiceField({ ...restrictToState('durable'), defaultValue: true })],
  {
    isFollowUp: true,
    isApplicable: (context) =>
      context.offer.kind !== 'unavailable' && getChoices('durable', context).values.length > 1,
  },
);

const instructionsStep = createStep('instructions', [createTextField('instructions')]);

export const FINANCIAL_STEPS = [
  ...AGENT_STEPS,
  createPowersStep(FINANCIAL_POWERS),
  createStep('specialPowers', [createChecklistField(restrictToState('specialPowers'))]),
  createEffectiveStep(null),
  durabilityStep,
  instructionsStep,
];

export const HEALTHCARE_STEPS = [
  ...AGENT_STEPS,
  createPowersStep(HEALTHCARE_POWERS),
  createEffectiveStep('on_incapacity'),
  durabilityStep,
  createWishStep('lifeSupport'),
  createWishStep('artificialNutrition', { isFollowUp: true }),
  createWishStep('organDonation'),
  instructionsStep,
];
