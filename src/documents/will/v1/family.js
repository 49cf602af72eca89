import { formatList } from '../../../lib/names';
import { describePerson } from '../../layout/v1/people';
import { endSentence, formatNames, formatTitleCase } from './phrases';

function buildMarriageSection({ spouses: [spouse], partners, terms, stateClauses }) {
  if (!spouse) {
    const subject = partners.length === 1 ? 'My partner is' : 'My partners are';
    const partnerSentence =
      partners.length > 0 ? endSentence(`${subject} ${formatNames(partners)}`) : '';
    return { title: 'Marriage', text: `I am not married. ${partnerSentence}` };
  }
  return {
    title: 'Marriage',
    text: `I am married to ${spouse.fullName}, who is “my spouse” in this ${terms.will}. If this
      ${terms.will} gives my spouse less than my whole estate, that is intentional. If our marriage
      ends in divorce or annulment, this ${terms.will} applies as if my spouse had died before me.
      Each descendant of my spouse who is not also mine is then treated in the same way, except as
      to a ${terms.gift} made to that descendant by name.
      ${stateClauses.spouseRights ?? ''}`,
  };
}

function buildCommunityPropertySection({ terms }) {
  return {
    title: formatTitleCase(terms.communityProperty),
    text: `This ${terms.will} disposes of my ${terms.separateProperty} and of my own one-half
      interest in our ${terms.communityProperty}, including property that the law treats as such at
      my death. It does not dispose of my spouse’s interest, and my spouse need not give up that
      interest to take under this ${terms.will}.`,
  };
}

function describeChildren({ children, deceasedChildren }) {
  if (children.length === 0) {
    return deceasedChildren.length > 0 ? 'I have no living children.' : 'I have no children.';
  }
  const subject = children.length === 1 ? 'My only living child is' : 'My living children are';
  return endSentence(`${subject} ${formatNames(children)}`);
}

function buildDeceasedChildrenSection({ deceasedChildren, terms }) {
  const names = formatNames(deceasedChildren);
  const statement =
    deceasedChildren.length === 1 ? `My child ${names} has` : `My children ${names} have`;
  return {
    title: 'Children Who Have Died',
    text: `${statement} died. I have in mind the descendants, if any, of each child of mine who has
      died, and I intentionally give them nothing except as this ${terms.will} provides.`,
  };
}

function buildStepchildrenSection({ stepchildren, terms }) {
  const subject = stepchildren.length === 1 ? 'My stepchild is' : 'My stepchildren are';
  return {
    title: 'Stepchildren',
    text: `${endSentence(`${subject} ${formatNames(stepchildren)}`)} A stepchild whom I have not
      adopted is not my child or descendant under this ${terms.will}, but takes whatever it gives
      to that stepchild by name or as another person’s descendant.`,
  };
}

function buildLaterChildrenSection({ children, terms }) {
  const title = 'Later-Born Children';
  const opening = `I make this ${terms.will} in contemplation of any child, not named in it, who is
    born to or adopted by me after I sign it (a “later-born child”), and no birth or adoption
    revokes it.`;
  const intestateShare = `each later-born child who survives me takes the share that the child would
    take if I had no ${terms.will}, less whatever else the child takes under it, except that I intentionally give the child nothing if the child’s
    other parent takes more than half of my residuary estate.`;
  if (children.length === 0) {
    return { title, text: `${opening} Despite its other terms, ${intestateShare}` };
  }
  return {
    title,
    text: `${opening} Despite its other terms:`,
    items: [
      `If any children of mine take ${terms.gifts} made to them by name, each later-born child who
        survives me takes the total value of those ${terms.gifts} divided by the combined number of
        those children and surviving later-born children. Those ${terms.gifts} are reduced in
        proportion.`,
      `Otherwise, ${intestateShare}`,
    ],
  };
}

function buildExclusionSection({ excludedPeople, terms }) {
  const names = formatList(excludedPeople.map(describePerson), 'or');
  return {
    title: 'Deliberate Omission',
    text: `${endSentence(`I intentionally give nothing to ${names}`)} This omission is deliberate
      and is not the result of accident or mistake. In deciding who takes any property under this
      ${terms.will}, including as a descendant or as my heir at law, each person named in this
      section is treated as having died before me.`,
  };
}

export function buildFamilyArticle(will) {
  const { terms, rules } = will;
  return {
    title: 'My Family',
    sections: [
      buildMarriageSection(will),
      will.isMarried && rules.hasCommunityProperty && buildCommunityPropertySection(will),
      { title: 'Children', text: describeChildren(will) },
      will.deceasedChildren.length > 0 && buildDeceasedChildrenSection(will),
      will.stepchildren.length > 0 && buildStepchildrenSection(will),
      buildLaterChildrenSection(will),
      will.excludedPeople.length > 0 && buildExclusionSection(will),
      {
        title: 'Other Relatives',
        text: `I have in mind any child of mine, that child’s descendants, whenever born, and the
          rest of my family. Where one of them takes nothing under this ${terms.will}, that is
          intentional.`,
      },
      will.stateClauses.familyProtection,
    ],
  };
}
