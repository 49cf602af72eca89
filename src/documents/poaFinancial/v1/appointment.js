import { formatLongDate } from '../../../lib/dates';
import { renderAgent, renderStatutoryDurability } from '../../poa/v1/clauses';
import { html } from '../../shared/html';

export function buildAppointmentArticle({ legalName, state, agent, alternateAgent, agentTitle }) {
  const synonym = agentTitle === 'agent' ? 'attorney in fact' : 'agent';
  return {
    title: 'Appointment',
    sections: [
      {
        title: `My ${agentTitle}`,
        text: html`I, <b>${legalName}</b>, the principal, a resident of ${state}, create this power
          of attorney and appoint ${renderAgent(agent)} as my ${agentTitle} (${synonym}), to act for
          me and in my name as this document provides.`,
      },
      alternateAgent && {
        title: 'Successor',
        text: html`If that person dies, resigns, declines to serve, becomes incapacitated or for any
        other reason ceases to have authority, I appoint ${renderAgent(alternateAgent)} as
        successor, with the same powers and duties. “My ${agentTitle}” means whichever of them is
        serving. Anyone may rely on the successor’s sworn statement that one of those events has
        occurred. A successor need not review the acts of a predecessor.`,
      },
      {
        title: 'Earlier powers revoked',
        text: 'As of my signing, I revoke every power of attorney over my property or finances that I signed before this one. I do not revoke any health care power of attorney, living will or other advance directive.',
      },
    ],
  };
}

function formatStart({ effectiveCondition, effectiveDate }, getReference) {
  if (effectiveCondition === 'immediately') {
    return 'This power of attorney is effective immediately when I sign it.';
  }
  if (effectiveCondition === 'on_date') {
    return `This power of attorney becomes effective on ${formatLongDate(effectiveDate)}, or when I sign it if that is later.`;
  }
  return `This power of attorney becomes effective upon my disability or incapacity, established under ${getReference('incapacity')}. If a physician who has examined me later states in writing that I have recovered, it is suspended until my incapacity is established again.`;
}

function renderDurability(facts, getReference) {
  const { durable, region, agentTitle } = facts;
  if (!durable) {
    return `This power of attorney is not durable. It terminates, and the authority of my ${agentTitle} ends, if I become incapacitated as ${getReference('incapacity')} defines that term.`;
  }
  if (region === 'KS' || region === 'MO') return renderStatutoryDurability(facts);
  if (region === 'FL') {
    return 'This is a durable power of attorney. It is not terminated by my subsequent incapacity, except as provided in chapter 709, Florida Statutes, or by lapse of time.';
  }
  return `This is a durable power of attorney. It shall not be affected or terminated by my subsequent disability, incapacity or incompetency, or by lapse of time. I intend my ${agentTitle} to be able to exercise this authority despite any of them.`;
}

function formatIncapacityProof({ region, agentTitle }) {
  if (region === 'LA') {
    return 'My disability is established, as La. R.S. 9:3890 provides for a conditional procuration, by an authentic act signed by two physicians who are licensed in Louisiana and have personally examined me.';
  }
  return `An impairment is established by a court order, or by the signed statement of a licensed physician who has examined me and is not my ${agentTitle}. Any other ground is established by the signed statement of a judge, an attorney at law or a government official.`;
}

export function buildEffectivenessArticle(facts) {
  return {
    title: 'When This Power Is in Effect',
    sections: [
      { title: 'Start', text: (getReference) => formatStart(facts, getReference) },
      {
        id: 'durability',
        title: 'Durability',
        text: (getReference) => renderDurability(facts, getReference),
      },
      {
        id: 'incapacity',
        title: 'Test of incapacity',
        text: `I am incapacitated (disabled, or financially incapable) if I cannot manage my property or business affairs because my ability to understand information or to make or communicate decisions is impaired, or because I am missing, detained, or abroad and unable to return. ${formatIncapacityProof(facts)}`,
      },
      {
        title: 'Health information',
        text: `From the time I sign, and for the purpose of establishing whether I am incapacitated, my ${facts.agentTitle} may act as my personal representative under the Health Insurance Portability and Accountability Act (HIPAA) and may speak with my physicians.`,
      },
    ],
  };
}
