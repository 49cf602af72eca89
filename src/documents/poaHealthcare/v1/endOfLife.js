import { renderInitialedText } from '../../poa/v1/clauses';
import { html } from '../../shared/html';

const END_OF_LIFE_CONDITION = 'I have a terminal condition or am permanently unconscious';

const STATE_SECTIONS = {
  NE: {
    title: 'Nebraska limit',
    text: 'My attorney in fact may consent to withholding or withdrawing life support or artificial nutrition and hydration only if I have a terminal condition or am in a persistent vegetative state.',
  },
  NY: {
    title: 'My wishes are known',
    text: 'My health care agent knows my wishes about artificial nutrition and hydration, from this document and from our conversations.',
  },
};

/**
 * Returns `{summary, text}` for a `choice` about `treatment`. Michigan honors a grant only if it is
 * clear and convincing and acknowledges that death may follow, so every state's says both.
 */
export function describeTreatmentChoice(choice, treatment, agentTitle) {
  const acknowledgment =
    'I understand that withholding or withdrawing it could or would allow me to die, and I intend this statement as clear and convincing evidence of my wishes.';
  return {
    agent_decides: {
      summary: `My ${agentTitle} decides.`,
      text: `I specifically authorize my ${agentTitle} to decide whether ${treatment} is provided, withheld or withdrawn, including when ${END_OF_LIFE_CONDITION}. ${acknowledgment}`,
    },
    provide: {
      summary: `Provide ${treatment}.`,
      text: `Even if ${END_OF_LIFE_CONDITION}, I want ${treatment} provided and continued, within generally accepted medical standards. My ${agentTitle} may not direct that it be withheld or withdrawn.`,
    },
    withhold: {
      summary: `Withhold ${treatment} if I am dying or permanently unconscious.`,
      text: `If ${END_OF_LIFE_CONDITION}, and I cannot decide for myself, I direct that ${treatment} be withheld or withdrawn, and I specifically authorize my ${agentTitle} to carry out that direction. ${acknowledgment}`,
    },
  }[choice];
}

export function describeDonationChoice(choice, agentTitle) {
  const survival = 'This authority remains exercisable after my death.';
  return {
    agent_decides: {
      summary: `My ${agentTitle} decides.`,
      text: `I authorize my ${agentTitle} to decide whether to make an anatomical gift of all or part of my body. ${survival} I do not revoke any donor registration that I have made.`,
    },
    yes: {
      summary: 'I am a donor.',
      text: `Effective at my death, I give any needed organs, eyes and tissues for transplantation or therapy. I authorize my ${agentTitle} to carry out this anatomical gift and, despite my other choices, to allow the short-term measures needed to keep them suitable. ${survival}`,
    },
    no: {
      summary: 'I am not a donor.',
      text: `I refuse to make an anatomical gift of any part of my body, and I revoke any earlier gift. Neither my ${agentTitle} nor anyone else may make one for me.`,
    },
  }[choice];
}

function buildChoiceSection(title, introduction, { summary, text }) {
  const content = renderInitialedText(html`<b>${summary}</b> ${text}`);
  return { title, text: introduction, content, isUnbreakable: true };
}

function formatPregnancyRule({ region, state }) {
  return region === 'MI'
    ? 'If I am pregnant, this designation cannot be used to withhold or withdraw treatment when that would result in my death, for as long as Michigan law imposes that limit.'
    : `If I am pregnant, my choices apply to the extent that the law of ${state} allows.`;
}

export function buildLifeSupportArticle(facts) {
  const { region, lifeSupport, artificialNutrition, agentTitle } = facts;
  return {
    id: 'lifeSupport',
    title: 'Life Support and Tube Feeding',
    sections: [
      {
        title: 'Definitions',
        text: 'A “terminal condition” is an incurable and irreversible condition that is expected to cause my death within a relatively short time, and in which life support would only prolong my dying. I am “permanently unconscious” if I am in a coma or persistent vegetative state from which, to a reasonable degree of medical certainty, I will not recover. My attending physician shall confirm either condition in writing, with any second opinion that the law requires.',
      },
      buildChoiceSection(
        'Life support',
        '“Life support” means life-sustaining treatment such as a ventilator, dialysis or cardiopulmonary resuscitation. It does not include artificial nutrition and hydration, or comfort care.',
        describeTreatmentChoice(lifeSupport, 'life support', agentTitle),
      ),
      // Okla. Stat. tit. 63, § 3101.4(B) requires an initialed section on this subject alone.
      buildChoiceSection(
        'Tube feeding',
        '“Artificial nutrition and hydration” means food and water administered through a tube or an intravenous line.',
        describeTreatmentChoice(
          artificialNutrition,
          'artificial nutrition and hydration',
          agentTitle,
        ),
      ),
      STATE_SECTIONS[region],
      {
        title: 'Effect of my choices',
        text: (getReference) =>
          `My choices in this document are also instructions to my providers, and apply even if my ${agentTitle} cannot be reached. In a situation that they do not address, ${getReference('powers')} applies. My initials confirm each choice, but a choice stands without them unless the law requires them.`,
      },
      {
        title: 'Comfort care',
        text: 'Whatever I have chosen, I want to be kept clean, comfortable and as free of pain as possible, and to be offered food and water by mouth while I can safely take them.',
      },
      { title: 'Pregnancy', text: formatPregnancyRule(facts) },
    ],
  };
}

export function buildDonationArticle({ organDonation, agentTitle }) {
  const choice = describeDonationChoice(organDonation, agentTitle);
  return {
    title: 'Organ Donation',
    sections: [
      buildChoiceSection(
        'Anatomical gift',
        'I make this choice under the Uniform Anatomical Gift Act or any similar law.',
        choice,
      ),
    ],
  };
}
