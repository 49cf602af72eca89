import { formatLongDate } from '../../../lib/dates';
import { formatPowerTitles } from '../../poa/v1/officialFormGuide';
import { describeDonationChoice, describeTreatmentChoice } from './endOfLife';
import { HEALTHCARE_POWER_TEXTS, listWithheldPowers } from './powers';

const WITNESS_RULE =
  'Don’t use anyone you appoint; a spouse, partner or relative of yours or of anyone you appoint; anyone who inherits from you, is owed money by you or pays for your care; anyone who works in health care, at a care facility or for your insurer; or a relative of your providers. Choose neighbors or coworkers who know you.';

const AGENT_ELIGIBILITY_STEP =
  'Check that no one you appoint treats you or, unless they are your relative, works for your doctor or care facility.';

const STATE_STEPS = {
  CA: [
    'One witness will need to sign twice: the second time under the additional statement. A notary attaches California’s own certificate.',
    'If you’re in a skilled nursing facility, a state ombudsman or patient advocate must also sign, even if you use a notary.',
  ],
  CT: [
    'Your health care representative must not sign anywhere on the document.',
    'If you live in a state-run or state-licensed mental health or developmental services facility, one witness must be unconnected to it and one must be a specially trained clinician.',
  ],
  NV: [
    'If you live in a hospital or care facility, ask whether it needs a clinician’s certificate of your competency attached.',
  ],
  NY: [
    'If you live in a mental hygiene facility, one witness must be unconnected to it, and the other may have to be a specified clinician: ask the facility.',
  ],
  OR: [
    'If you’re in a long-term care facility, use a notary. Otherwise one witness must be chosen by the facility.',
  ],
  VT: [
    'If you’re in or entering a hospital, nursing home or residential care facility, an ombudsman, a member of the clergy or a Vermont attorney must explain the document to you and sign the last statement.',
  ],
};

const OFFICIAL_FORM_NOTES = {
  AL: [
    'Your proxy can stop tube feeding only if you initial the line that says so.',
    'Keep the page on which your proxy accepts the role.',
  ],
  KS: [
    'Your agent has only the powers that the form states, and can’t cancel an earlier living will.',
    'Keep the sentence that continues the power through your disability or incapacity.',
  ],
  KY: [
    'Life support, tube feeding and organ donation each have their own lines to check and initial.',
    'The form has a clause about pregnancy. Read it before you sign.',
  ],
  NH: [
    'Read the disclosure statement before you sign, and keep it with the form.',
    'Use the form as revised in 2021 or later.',
  ],
  OH: [
    'A printed form must carry the notice in Ohio Rev. Code § 1337.17. Hospitals and hospices often give out such a form free.',
    'Your attorney in fact can refuse tube feeding while you’re permanently unconscious only if you initial the conspicuous statement that says so.',
  ],
  OR: [
    'To record your treatment wishes, use the Advance Directive in § 127.529. The shorter form in § 127.527 only appoints someone.',
  ],
  RI: [
    'Keep the form word for word, including its opening warning.',
    'One witness, or the notary, also signs the declaration of being unrelated to you and inheriting nothing.',
  ],
  SC: [
    'The form must show your agent’s address as well as their name.',
    'Each witness must make the declaration printed on the form. A beneficiary of your life insurance can’t witness.',
  ],
  TX: [
    'The disclosure statement is part of the form. Keep it and read it.',
    'Your agent can’t consent to inpatient mental health care, convulsive treatment, psychosurgery or abortion.',
    'Texas has a separate form for life support wishes, the Directive to Physicians and Family or Surrogates.',
  ],
  WI: [
    'Keep the opening notice word for word, in bold type of 10 points or more.',
    'Answer each question on nursing home admission, feeding tubes and pregnancy. Your agent has none of those powers unless you grant it.',
  ],
};

export function buildGuideContent({ region, effectiveCondition }) {
  const earlyStart = effectiveCondition === 'on_incapacity' ? '' : 'when it starts, ';
  return {
    witnessRule: WITNESS_RULE,
    initialsStep: `Initial the line beside each of your choices: ${earlyStart}life support, tube feeding and organ donation.`,
    preparationSteps: [AGENT_ELIGIBILITY_STEP, ...(STATE_STEPS[region] ?? [])],
    afterwards: [
      'Give a complete copy to each person you appointed, and talk through your wishes, including tube feeding.',
      'Ask your doctor to add a copy to your medical record. Keep the original where it’s easy to find, not in a safe deposit box.',
    ],
  };
}

export function buildOfficialFormContent(facts) {
  const { region, dob, powers, lifeSupport, artificialNutrition, organDonation, agentTitle } =
    facts;
  return {
    answerRows: [
      ['Your date of birth', formatLongDate(dob)],
      ['Powers to grant', formatPowerTitles(HEALTHCARE_POWER_TEXTS, powers)],
      [
        'Powers to list as limits',
        formatPowerTitles(HEALTHCARE_POWER_TEXTS, listWithheldPowers(facts)),
      ],
      ['Life support', describeTreatmentChoice(lifeSupport, 'life support', agentTitle).summary],
      [
        'Tube feeding',
        describeTreatmentChoice(artificialNutrition, 'tube feeding', agentTitle).summary,
      ],
      ['Organ donation', describeDonationChoice(organDonation, agentTitle).summary],
    ],
    notes: [
      ...OFFICIAL_FORM_NOTES[region],
      'If the form has no line for one of your answers, write it in the space for instructions or limits.',
      'Don’t reword or remove any notice.',
    ],
  };
}
