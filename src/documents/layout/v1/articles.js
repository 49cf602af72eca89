import { html } from '../../shared/html';
import { renderOrderedList, renderUnbreakable } from './page';

function numberArticles(articles) {
  return articles.filter(Boolean).map((article, articleIndex) => ({
    ...article,
    number: articleIndex + 1,
    sections: article.sections.filter(Boolean).map((section, sectionIndex) => ({
      ...section,
      number: `${articleIndex + 1}.${sectionIndex + 1}`,
    })),
  }));
}

function createReferenceResolver(articles) {
  const labelsById = new Map();
  const registerLabel = ({ id, number }, prefix) => {
    if (labelsById.has(id)) throw new Error(`Duplicate article or section id "${id}"`);
    if (id) labelsById.set(id, `${prefix} ${number}`);
  };
  for (const article of articles) {
    registerLabel(article, 'Article');
    article.sections.forEach((section) => registerLabel(section, 'Section'));
  }
  return (id) => {
    if (!labelsById.has(id)) throw new Error(`Cross-reference to unknown id "${id}"`);
    return labelsById.get(id);
  };
}

function renderSection({ number, title, text, items, quotation, content }, getReference) {
  const resolveText = (value) => (typeof value === 'function' ? value(getReference) : value);
  const paragraph = html`<p><b>${number} ${title}.</b> ${resolveText(text)}</p>`;
  const attachments = [
    items && renderOrderedList(items.map(resolveText), 'a'),
    quotation && html`<blockquote>${quotation}</blockquote>`,
    content,
  ];
  return [paragraph, attachments.filter(Boolean)];
}

function renderArticle({ number, title, sections }, getReference, closing) {
  return sections.map((section, index) => {
    const heading = index === 0 && html`<h2>Article ${number}. ${title}</h2>`;
    const trailer = index === sections.length - 1 && closing;
    const block = [heading, renderSection(section, getReference), trailer];
    return heading || trailer || section.isUnbreakable ? renderUnbreakable(block) : block;
  });
}

/**
 * Numbers and renders `articles`: `[{id?, title, sections}]`. A section is `{id?, title, text,
 * items?, quotation?, content?, isUnbreakable?}`. Falsy articles, sections and items are omitted.
 *
 * `text` and each item may be a function of `getReference(id)`, which returns "Article 3" or
 * "Section 3.2" and throws for an id that is not printed.
 *
 * `closing`, the signature block, shares its page with the last section.
 */
export function renderArticles(articles, closing = null) {
  const numberedArticles = numberArticles(articles);
  const getReference = createReferenceResolver(numberedArticles);
  const lastArticle = numberedArticles.at(-1);
  return html`${numberedArticles.map((article) =>
    renderArticle(article, getReference, article === lastArticle && closing),
  )}`;
}
