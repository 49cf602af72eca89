import { buildDocumentInput, getTemplateVersion, isDocumentAvailable } from './pipeline';
import { FINANCIAL_POWERS, HEALTHCARE_POWERS } from './poa/choices';
import { findDocument } from './shared/context';

const AGENTS = { agentId: 'sam', alternateAgentId: 'robin' };

// Every choice here is allowed in every state.
const SAMPLE_ANSWERS = {
  will: {
    executorId: 'sam',
    alternateExecutorId: 'robin',
    guardianId: 'robin',
    bequestAssetIds: ['piano'],
    cashGifts: [{ beneficiaryId: 'library', amount: '1000.00' }],
    residuaryShares: [{ beneficiaryId: 'sam', percent: '100.00' }],
    contingentShares: [{ beneficiaryId: 'charlie', percent: '100.00' }],
    lapseRule: 'descendants',
    funeralWishes: 'A small gathering outdoors, with music.',
  },
  poa_financial: {
    ...AGENTS,
    powers: FINANCIAL_POWERS.filter((power) => power !== 'commodities'),
    specialPowers: ['gifts'],
    effectiveCondition: 'immediately',
    durable: true,
  },
  poa_healthcare: {
    ...AGENTS,
    powers: HEALTHCARE_POWERS,
    effectiveCondition: 'on_incapacity',
    durable: true,
    lifeSupport: 'agent_decides',
    artificialNutrition: 'agent_decides',
    organDonation: 'agent_decides',
  },
  estate_plan: {
    includeValues: true,
    executorMessage: 'Thank you for doing this. The papers you need are in the desk in the study.',
  },
};

function buildSampleAsset(asset, beneficiaryId) {
  return {
    ...asset,
    currency: 'USD',
    allocations: [{ id: asset.id, beneficiaryId, percent: '100.00' }],
  };
}

const SAMPLE_ASSETS = [
  buildSampleAsset(
    {
      id: 'home',
      name: 'Family home',
      type: 'real_estate',
      estValue: '210000.00',
      transferMethod: 'joint_ownership',
    },
    'sam',
  ),
  buildSampleAsset(
    {
      id: 'retirement',
      name: '401(k)',
      type: 'retirement_account',
      estValue: '95000.00',
      institution: 'Example Investments',
      transferMethod: 'beneficiary_designation',
    },
    'sam',
  ),
  buildSampleAsset(
    {
      id: 'piano',
      name: 'Upright piano',
      type: 'personal_item',
      estValue: '4000.00',
      transferMethod: 'will',
    },
    'robin',
  ),
];

function buildDraftPlan(region, currentDate) {
  const currentYear = Number(currentDate.slice(0, 4));
  return {
    profile: {
      legalName: 'Alex Sample',
      dob: `${currentYear - 41}-04-12`,
      region,
      maritalStatus: 'married',
    },
    beneficiaries: [
      {
        id: 'sam',
        fullName: 'Sam Sample',
        relationship: 'spouse',
        email: 'sam@example.com',
        phone: '+12025550101',
      },
      {
        id: 'charlie',
        fullName: 'Charlie Sample',
        relationship: 'child',
        dob: `${currentYear - 9}-09-03`,
      },
      { id: 'robin', fullName: 'Robin Example', relationship: 'sibling', phone: '+12025550102' },
      {
        id: 'library',
        fullName: 'Example Library Fund',
        relationship: 'charity',
        email: 'gifts@example.org',
      },
    ],
    assets: SAMPLE_ASSETS,
    documents: Object.entries(SAMPLE_ANSWERS).map(([type, answers]) => ({
      id: type,
      type,
      status: 'draft',
      answers,
    })),
  };
}

/** Returns `plan` with the will and both powers generated and signed, for the estate plan to list. */
function signDocuments(plan, currentDate) {
  const isSignable = ({ type }) =>
    type !== 'estate_plan' && isDocumentAvailable(type, plan.profile.region);
  const documents = plan.documents.filter(isSignable).map((document) => ({
    ...document,
    status: 'ready',
    templateVersion: getTemplateVersion(document.type),
    inputSnapshot: buildDocumentInput(document.type, plan, currentDate),
  }));
  const signedCopies = documents.map(({ type, templateVersion, inputSnapshot }) => ({
    id: type,
    documentType: type,
    signedOn: currentDate,
    originalLocation: 'The desk in the study',
    templateVersion,
    inputSnapshot,
  }));
  return { ...plan, documents: [...documents, findDocument('estate_plan', plan)], signedCopies };
}

/** Returns the plan of a made-up household in `region`, whose child is a minor on `currentDate`. */
export function buildSamplePlan(region, currentDate) {
  return signDocuments(buildDraftPlan(region, currentDate), currentDate);
}

/** Returns the input of a sample of document `type`, or null where `type` is unavailable. */
export function buildSampleInput(type, region, currentDate) {
  if (!isDocumentAvailable(type, region)) return null;
  return buildDocumentInput(type, buildSamplePlan(region, currentDate), currentDate);
}
