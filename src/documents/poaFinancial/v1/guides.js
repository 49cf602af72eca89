import { renderLines } from '../../layout/v1/tables';
import { formatPowerTitles } from '../../poa/v1/officialFormGuide';
import { GENERAL_POWER_TEXTS, listWithheldPowers } from './generalPowers';
import { SPECIAL_POWER_TEXTS } from './specialPowers';

const WITNESS_RULE =
  'Don’t use anyone you appoint; the notary; a spouse, partner or relative of yours or of anyone you appoint; anyone who inherits from you; or your doctors, caregivers, care facility staff or their relatives. Neighbors and coworkers are good choices.';

const FACILITY_AGENT_STEP =
  'Check that no one you appoint owns, runs or works at a care facility where you live, unless they are your spouse or next of kin.';

const STATE_STEPS = {
  AZ: ['You and the witness will both take the notary’s oath.'],
  FL: ['Arrange to sign in person, not by video.'],
  NH: ['Sign on paper. New Hampshire doesn’t accept electronic signatures on this form.'],
  NV: [
    'If you live in a hospital, group home or care facility, attach a certificate of your competency from a physician, psychologist or advanced practice nurse.',
    FACILITY_AGENT_STEP,
  ],
  TX: [
    'If your agent may need to take out a home equity loan, sign at the office of a lender, an attorney or a title company.',
  ],
  UT: [FACILITY_AGENT_STEP],
};

const STATUTORY_FORM_REMINDER =
  'Your state also has an optional form of its own, and a bank may be free to insist on that one.';

const STATE_REMINDERS = {
  GA: STATUTORY_FORM_REMINDER,
  KS: 'If you’re married and want your agent to be able to sell or mortgage your home, ask an attorney: Kansas requires added wording and your spouse’s consent.',
  MD: STATUTORY_FORM_REMINDER,
  MN: STATUTORY_FORM_REMINDER,
  SC: 'Record it with your county’s register of deeds. Once you’re incapacitated, your agent can’t act until it’s recorded.',
};

const OFFICIAL_FORM_NOTES = {
  CA: [
    'Use this statutory form and have it notarized. Any other printed form must carry the warnings in Probate Code § 4128.',
    'The form has a sentence that continues the power through incapacity. Keep it if your power is durable; strike it if not.',
  ],
  DC: [
    'If your agent may sell or mortgage real estate, the notice in D.C. Code § 21-2603.03 must be at the top of page one, word for word. Initial whether it covers all of your real estate or only a described property.',
  ],
  DE: [
    'The notice to the principal comes first and has its own signature line. Sign it as well as the form.',
    'Your agent’s acceptance is called the Agent’s Certification.',
  ],
  ME: [
    'A durable power is invalid without both notices: one to you and one to your agent. Check that they cite Title 18-C, not the former Title 18-A.',
  ],
  NH: [
    'Sign the disclosure statement separately, and attach it to the form.',
    'Attach your agent’s signed acknowledgment too.',
  ],
  NY: [
    'Print in type of 12 points or more. Keep both the “Caution to the Principal” and the “Important Information for the Agent.”',
    'Gifts that total more than $5,000 a year must be written into the Modifications section. No one who may receive such a gift can be a witness.',
    'Your agent’s signature must also be dated and notarized.',
  ],
  PA: [
    'The notice goes first, in capital letters, with its own line for your signature. Your agent’s acknowledgment is attached at the end.',
    'Both texts changed in 2015, and some forms still carry the old wording.',
  ],
};

export function buildGuideContent(facts) {
  const { region, agent, powers, specialPowers, notary, isAcceptanceRequired, officialText } =
    facts;
  return {
    witnessRule: WITNESS_RULE,
    initialsStep:
      specialPowers.length > 0 &&
      'Initial the line beside each special power. A special power without your initials is not granted.',
    preparationSteps: [
      notary === 'alternative' &&
        'Use a notary if you can. Banks and land records offices may refuse it without one.',
      ...(STATE_STEPS[region] ?? []),
    ],
    afterwards: [
      !isAcceptanceRequired &&
        !officialText &&
        `Ask ${agent.fullName} to sign the acceptance. That can be on a later day.`,
      `Keep the original where ${agent.fullName} can get it. Give your bank a copy now, and ask if it needs anything else.`,
      'Tell anyone named in an earlier financial power of attorney, in writing, that it is revoked.',
      STATE_REMINDERS[region],
      powers.includes('real_property') &&
        'Before it is used to sell or mortgage real estate, it must be recorded where the property is.',
    ],
  };
}

export function buildOfficialFormContent(facts) {
  const { region, powers, specialPowers, durable } = facts;
  const specialGrants = specialPowers
    .flatMap((power) => SPECIAL_POWER_TEXTS[power].grants)
    .map((grant) => `My agent may ${grant}.`);
  return {
    answerRows: [
      [
        'Durable',
        durable
          ? 'Yes: it continues if I become incapacitated'
          : 'No: it ends if I become incapacitated',
      ],
      ['Powers to grant', formatPowerTitles(GENERAL_POWER_TEXTS, powers)],
      ['Powers to leave out', formatPowerTitles(GENERAL_POWER_TEXTS, listWithheldPowers(facts))],
      ['Special powers to grant', specialGrants.length > 0 ? renderLines(specialGrants) : 'None'],
    ],
    notes: [
      ...OFFICIAL_FORM_NOTES[region],
      'Initial only the powers that you chose. If the form has no line for one of your answers, write it in the space for special instructions or modifications.',
      'Don’t reword or remove any notice.',
    ],
  };
}
