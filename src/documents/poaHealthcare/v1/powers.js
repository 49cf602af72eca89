import { HEALTHCARE_POWERS } from '../../poa/choices';

/**
 * `acts` completes the sentence "My agent may …", and `withheldActs` completes "My agent may
 * not …". Most statutes give an agent every power that the document does not expressly withhold.
 */
export const HEALTHCARE_POWER_TEXTS = {
  treatment: {
    title: 'Treatment',
    acts: 'consent to, refuse or withdraw consent to any care, test, medication, surgery or other treatment of my physical or mental condition, and sign the consents, refusals and medical orders that carry out those decisions',
    withheldActs:
      'consent to or refuse treatment, except as another section of this document expressly allows',
  },
  providers: {
    title: 'Providers',
    acts: 'choose, engage and dismiss physicians, nurses, therapists and other providers, obtain second opinions, and agree on my behalf to the medical expenses of their care',
    withheldActs: 'choose or dismiss my health care providers',
  },
  admission: {
    title: 'Admission and discharge',
    acts: 'arrange my admission to, transfer between and discharge from a hospital, nursing home, assisted living residence, hospice or other facility, for a short or long stay, and arrange for my care and custody at home',
    withheldActs: 'decide on my admission to or discharge from a facility',
  },
  pain_relief: {
    title: 'Pain relief',
    acts: 'consent to medication and other care given to relieve my pain or distress, even if it may cause dependence or drowsiness or may unintentionally shorten my life',
    withheldActs: 'consent to pain relief that may shorten my life',
  },
  medical_records: {
    title: 'Medical records',
    acts: 'request, read and copy all of my health information, discuss it with my providers and insurers, and consent to its disclosure, as my personal representative under the Health Insurance Portability and Accountability Act (HIPAA) and 45 C.F.R. § 164.502(g)',
    withheldActs:
      'see my health information, beyond what the Health Insurance Portability and Accountability Act (HIPAA) allows for a decision that this document authorizes',
  },
};

export function listWithheldPowers({ powers }) {
  return HEALTHCARE_POWERS.filter((power) => !powers.includes(power));
}

export function buildPowersArticle(facts) {
  const { powers, agentTitle, state } = facts;
  const restrictions = listWithheldPowers(facts).map(
    (power) => `My ${agentTitle} may not ${HEALTHCARE_POWER_TEXTS[power].withheldActs}.`,
  );
  return {
    id: 'powers',
    title: 'Powers',
    sections: [
      {
        title: 'Grant',
        text: (getReference) =>
          `I grant my ${agentTitle} each power stated in this Article, to use as fully as I could, subject to my choices in ${getReference('lifeSupport')} and my other instructions. No court approval is needed unless the law requires it.`,
      },
      ...powers.map((power) => {
        const { title, acts } = HEALTHCARE_POWER_TEXTS[power];
        return { title, text: `My ${agentTitle} may ${acts}.` };
      }),
      restrictions.length > 0 && { title: 'Powers not granted', text: restrictions.join(' ') },
      {
        title: 'How to decide',
        text: `My ${agentTitle} shall consult my providers, and me if I can take part, and shall follow this document and my other known wishes, including my religious and moral beliefs. Where my wishes are unknown, my ${agentTitle} shall act in my best interest, weighing the benefits and burdens of treatment in the light of my values.`,
      },
      {
        title: 'Limits set by law',
        text: `This document does not authorize mercy killing, assisted suicide, or anything else that the law of ${state} forbids my ${agentTitle} to do. Where that law requires a specific grant or a court order for psychosurgery, electroconvulsive therapy, sterilization, abortion, experimental treatment or admission to a psychiatric facility, this document is not that grant.`,
      },
    ],
  };
}
