import { parseHundredths } from '../../lib/hundredths';
import { createContext, getAnswers } from '../shared/context';
import { comparePeople, listMinorChildren } from '../shared/people';
import { compareAssets, createSharesEncoder, trimText } from '../shared/snapshot';
import { getHomesteadRestriction, getPetCare, listBequests, listCashGifts } from '../will/gifts';
import { summarizeDocuments } from './documentSummaries';
import { truncateNotesToFit } from './sizeLimit';

function buildPeople({ plan, currentDate }) {
  const will = getAnswers('will', plan);
  const financial = getAnswers('poa_financial', plan);
  const healthcare = getAnswers('poa_healthcare', plan);
  const hasMinorChild = listMinorChildren(plan, currentDate).length > 0;
  const personIdsByRole = {
    executor: will.executorId,
    alternate_executor: will.alternateExecutorId,
    guardian: hasMinorChild && will.guardianId,
    alternate_guardian: hasMinorChild && will.alternateGuardianId,
    pet_caretaker: will.petCare?.caretakerId,
    financial_agent: financial.agentId,
    alternate_financial_agent: financial.alternateAgentId,
    healthcare_agent: healthcare.agentId,
    alternate_healthcare_agent: healthcare.alternateAgentId,
  };
  return [...plan.beneficiaries].sort(comparePeople).map((person) => ({
    id: person.id,
    fullName: person.fullName,
    relationship: person.relationship,
    dob: person.dob ?? null,
    email: person.email ?? null,
    phone: person.phone ?? null,
    isDeceased: Boolean(person.isDeceased),
    roles: Object.keys(personIdsByRole).filter((role) => personIdsByRole[role] === person.id),
  }));
}

function buildAssets({ plan, answers, currentDate }, willContext, encodeShares) {
  const bequestIds = new Set(listBequests(willContext).map((asset) => asset.id));
  const getDisposition = (asset) => {
    if (asset.transferMethod !== 'will') return asset.transferMethod;
    if (getHomesteadRestriction(asset, plan, currentDate)) return 'homestead';
    return bequestIds.has(asset.id) ? 'bequest' : 'residue';
  };
  return plan.assets
    .map((asset) => ({
      id: asset.id,
      name: asset.name,
      type: asset.type,
      institution: trimText(asset.institution),
      notes: trimText(asset.notes),
      value:
        answers.includeValues && asset.estValue
          ? { hundredths: parseHundredths(asset.estValue), currency: asset.currency }
          : null,
      disposition: getDisposition(asset),
      shares: encodeShares(asset.allocations),
    }))
    .sort(compareAssets);
}

export function buildEstatePlanInput(context) {
  const { plan, answers, currentDate } = context;
  const willContext = createContext('will', plan, currentDate);
  const will = willContext.answers;
  const people = buildPeople(context);
  const encodeShares = createSharesEncoder(new Map(people.map(({ id }, index) => [id, index])));

  return truncateNotesToFit({
    legalName: plan.profile.legalName,
    dob: plan.profile.dob,
    region: plan.profile.region,
    maritalStatus: plan.profile.maritalStatus,
    includeValues: Boolean(answers.includeValues),
    executorMessage: trimText(answers.executorMessage),
    documents: summarizeDocuments(context),
    people,
    assets: buildAssets(context, willContext, encodeShares),
    hasTruncatedNotes: false,
    cashGifts: encodeShares(listCashGifts(will), 'amount'),
    residuaryShares: encodeShares(will.residuaryShares),
    contingentShares: encodeShares(will.contingentShares),
    petCareAmount: getPetCare(will)?.amount ?? null,
    funeralWishes: trimText(will.funeralWishes),
    organDonation: getAnswers('poa_healthcare', plan).organDonation ?? null,
  });
}
