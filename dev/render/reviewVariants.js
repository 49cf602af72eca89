import { FINANCIAL_POWERS, getAllowedChoices } from '../../src/documents';

/**
 * Returns `[{type, name, answers}]`: changes to the sample household's answers that print the
 * clauses which the sample itself does not. Choices that `region` forbids are left out.
 */
export function listReviewVariants(region) {
  const getValues = (type, field) => getAllowedChoices(type, field, region).values;
  const getStart = (type, effectiveCondition) =>
    getValues(type, 'effectiveCondition').includes(effectiveCondition)
      ? { effectiveCondition, effectiveDate: '2030-01-01' }
      : {};

  return [
    {
      type: 'will',
      name: 'shared-residue',
      answers: {
        residuaryShares: [
          { beneficiaryId: 'sam', percent: '60.00' },
          { beneficiaryId: 'robin', percent: '40.00' },
        ],
        contingentShares: [],
        excludedBeneficiaryIds: ['charlie'],
        lapseRule: 'co_beneficiaries',
        petCare: { caretakerId: 'robin', amount: '2000.00' },
      },
    },
    {
      type: 'poa_financial',
      name: 'all-powers',
      answers: {
        ...getStart('poa_financial', 'on_incapacity'),
        powers: FINANCIAL_POWERS,
        specialPowers: getValues('poa_financial', 'specialPowers'),
        instructions: 'Sell my home only if my care requires it.',
      },
    },
    {
      type: 'poa_financial',
      name: 'nondurable',
      answers: {
        ...getStart('poa_financial', 'on_date'),
        alternateAgentId: null,
        powers: ['banking'],
        specialPowers: [],
        durable: false,
      },
    },
    {
      type: 'poa_healthcare',
      name: 'withhold',
      answers: {
        ...getStart('poa_healthcare', 'immediately'),
        powers: ['medical_records'],
        lifeSupport: 'withhold',
        artificialNutrition: 'withhold',
        organDonation: 'yes',
        instructions: 'I would like to be cared for at home.',
      },
    },
    {
      type: 'poa_healthcare',
      name: 'provide',
      answers: {
        ...getStart('poa_healthcare', 'on_date'),
        alternateAgentId: null,
        powers: ['treatment'],
        lifeSupport: 'provide',
        artificialNutrition: 'provide',
        organDonation: 'no',
      },
    },
  ];
}
