import { convertHtmlToText } from '../../../../test/documentText';
import { renderArticles } from './articles';

function renderSections(sections) {
  return convertHtmlToText(renderArticles([{ id: 'gifts', title: 'Gifts', sections }]));
}

it('numbers articles and sections without counting omitted ones', () => {
  const articles = [false, { title: 'Gifts', sections: [null, { title: 'Car', text: 'To Ana.' }] }];

  expect(convertHtmlToText(renderArticles(articles))).toBe('Article 1. Gifts\n1.1 Car. To Ana.');
});

it('resolves references to an article and to a later section', () => {
  const text = renderSections([
    { title: 'Car', text: (getReference) => `${getReference('gifts')}, ${getReference('boat')}` },
    { id: 'boat', title: 'Boat', text: 'To Ana.' },
  ]);

  expect(text).toContain('1.1 Car. Article 1, Section 1.2');
});

it('throws for a reference to a section that is not printed', () => {
  expect(() =>
    renderSections([{ title: 'Car', text: (getReference) => getReference('boat') }]),
  ).toThrow('Cross-reference to unknown id "boat"');
});

it('throws for a duplicate id', () => {
  expect(() => renderSections([{ id: 'gifts', title: 'Car', text: 'To Ana.' }])).toThrow(
    'Duplicate article or section id "gifts"',
  );
});
