import { formatLongDate } from '../../../lib/dates';
import { renderAgent, renderInitialedText, renderStatutoryDurability } from '../../poa/v1/clauses';
import { html } from '../../shared/html';

const STATUTORY_BASES = {
  LA: 'This document is a mandate, and is the express authority to make health care decisions that Louisiana Civil Code article 2997 requires.',
  MI: 'I make this designation as the patient under MCL 700.5506 to 700.5515. It concerns my care, custody, and medical and mental health treatment. I do not waive my right to revoke it.',
  // Oklahoma's health care power alone does not reach life support or tube feeding.
  OK: 'This document is both a power of attorney for health care and an advance directive for health care under 63 O.S. § 3101.4. I make it as declarant, and I also appoint my agent as my health care proxy under the Oklahoma Advance Directive Act.',
  TN: 'This document is an advance directive under the Tennessee Health Care Decisions Act.',
};

// These statutes require the document itself to say that it operates only during incapacity.
const STATUTORY_STARTS = {
  MA: 'The authority of my health care agent becomes effective if it is determined under section 6 of chapter 201D of the General Laws that I lack capacity to make or communicate health care decisions.',
  MI: 'The authority conferred by this designation is exercisable only when I am unable to participate in medical or mental health treatment decisions.',
  WV: html`<b
    >THIS MEDICAL POWER OF ATTORNEY SHALL BECOME EFFECTIVE ONLY UPON MY INCAPACITY TO GIVE, WITHHOLD
    OR WITHDRAW INFORMED CONSENT TO MY OWN MEDICAL CARE.</b
  >`,
};

const INCAPACITY_EXAMINERS = {
  MI: 'my attending physician and another physician or a licensed psychologist or, for mental health treatment, by a physician and a mental health practitioner',
  MO: 'two licensed physicians',
  OK: 'my attending physician and another physician',
};

export function buildAppointmentArticle(facts) {
  const { legalName, dob, region, state, agent, alternateAgent, agentTitle } = facts;
  const fullTitle = facts.subtitle ? `${facts.title} (${facts.subtitle})` : facts.title;
  return {
    title: 'Appointment',
    sections: [
      {
        title: `My ${agentTitle}`,
        text: html`I, <b>${legalName}</b>, the principal, born on ${formatLongDate(dob)}, and a
          resident of ${state}, appoint ${renderAgent(agent)} as my ${agentTitle} to make health
          care decisions on my behalf. I intend this document to be my ${fullTitle}.`,
      },
      alternateAgent && {
        title: 'Alternate',
        text: html`If that person is not willing, able, eligible or reasonably available to act, or
        ceases to have authority, I appoint ${renderAgent(alternateAgent)} as alternate and
        successor, with the same powers and duties. “My ${agentTitle}” means whichever of them is
        serving.`,
      },
      STATUTORY_BASES[region] && {
        title: 'Nature of this document',
        text: STATUTORY_BASES[region],
      },
      {
        title: 'Who may not serve',
        text: `No one may act as my ${agentTitle} while the law of ${state} disqualifies that person as my health care provider, as an owner, operator or employee of a provider or facility that cares for me, or for any other reason.`,
      },
      {
        title: 'Earlier appointments revoked',
        text: 'I revoke every earlier appointment of a person to make health care decisions for me. An earlier living will remains in effect except where it conflicts with this document. I do not revoke any power of attorney over my property or finances.',
      },
    ],
  };
}

function buildStartSection({ region, effectiveCondition, effectiveDate, agentTitle }) {
  const text =
    STATUTORY_STARTS[region] ??
    `The authority of my ${agentTitle} becomes effective upon my incapacity, and applies whenever I cannot make or communicate my own health care decisions.`;
  if (effectiveCondition === 'on_incapacity') return { title: 'Start', text };

  const start =
    effectiveCondition === 'on_date' ? `on ${formatLongDate(effectiveDate)}` : 'immediately';
  const earlyStart = `In addition, I choose to have that authority take effect ${start}, without any determination of incapacity.`;
  return { title: 'Start', text, content: renderInitialedText(earlyStart) };
}

export function buildEffectivenessArticle(facts) {
  const { region, agentTitle } = facts;
  const examiners =
    INCAPACITY_EXAMINERS[region] ??
    'my attending or primary physician, or another professional whom the law authorizes, with any second opinion that the law requires';
  return {
    title: 'When This Power Is in Effect',
    sections: [
      buildStartSection(facts),
      {
        title: 'Test of incapacity',
        text: `I am incapacitated when I cannot understand the significant benefits, risks and alternatives of proposed care, or cannot make or communicate a decision about it. The determination shall be made after examining me, and recorded in writing in my medical record, by ${examiners}.`,
      },
      {
        title: 'Durability',
        text:
          region === 'MO'
            ? renderStatutoryDurability(facts)
            : `This appointment is durable. This ${facts.title} shall not be affected by my subsequent incapacity or disability, or by lapse of time.`,
      },
      {
        title: 'My own decisions come first',
        text: `Whenever I have or regain capacity, my own decisions control over those of my ${agentTitle}.`,
      },
    ],
  };
}
