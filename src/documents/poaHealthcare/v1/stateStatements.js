import { renderUnbreakable } from '../../layout/v1/page';
import { renderField, renderSignatureLine } from '../../layout/v1/signatures';
import { html } from '../../shared/html';

const STATE_STATEMENTS = {
  CA: ({ legalName }) => [
    {
      heading: 'Additional Statement of One Witness',
      text: `I also declare under penalty of perjury under the laws of California that I am not related to ${legalName} by blood, marriage or adoption and that, to the best of my knowledge, no existing will and no rule of law entitles me to any part of that person’s estate at death.`,
      signer: 'either witness',
    },
    {
      heading: 'Only for a Patient in a Skilled Nursing Facility',
      text: `I declare under penalty of perjury under the laws of California that the State Department of Aging has designated me as a patient advocate or ombudsman, and that I witness this directive of ${legalName} in that role, as Probate Code § 4675 requires.`,
      signer: 'patient advocate or ombudsman',
    },
  ],
  VT: ({ legalName }) => [
    {
      heading: 'Only for a Person In or Entering a Hospital or Care Facility',
      text: `I am an ombudsman, a member of the clergy, a Vermont attorney or another person whom 18 V.S.A. § 9703 authorizes to make this statement. I have explained the nature and effect of this advance directive to ${legalName}, who appeared to understand it and to sign it willingly and voluntarily, free of duress and undue influence.`,
      signer: 'person who explained the directive',
    },
  ],
};

export function renderStateStatements(facts) {
  const statements = STATE_STATEMENTS[facts.region]?.(facts) ?? [];
  return statements.map(({ heading, text, signer }) =>
    renderUnbreakable([
      html`<h2>${heading}</h2>
        <p>${text}</p>`,
      renderSignatureLine(`Signature of ${signer}`),
      renderField('Printed name and address'),
    ]),
  );
}
