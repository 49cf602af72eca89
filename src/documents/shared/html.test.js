import { html } from './html';

it('escapes markup characters in a value', () => {
  expect(String(html`<b>${`A & B <"Trust's">`}</b>`)).toBe(
    '<b>A &amp; B &lt;&quot;Trust&#39;s&quot;&gt;</b>',
  );
});

it('escapes a nested fragment only once', () => {
  const fragment = html`<i>${'&'}</i>`;

  expect(String(html`<b>${fragment}</b>`)).toBe('<b><i>&amp;</i></b>');
});

it('escapes each item of an array', () => {
  expect(String(html`${['<', ['>', 0]]}`)).toBe('&lt;&gt;0');
});

it('prints nothing for false and null', () => {
  expect(String(html`a${false}b${null}c`)).toBe('abc');
});

it.each([undefined, NaN, { markup: '<b>' }])('throws for %p', (value) => {
  expect(() => html`${value}`).toThrow(TypeError);
});
