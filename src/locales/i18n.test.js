import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as en from './en';
import { getErrorMessage, i18n } from './i18n';

const NAMESPACE_PATTERN = /useTranslation\('(\w+)'\)/g;
// The first argument of t(), or any string that starts with a namespace.
const KEY_PATTERN = new RegExp(
  `\\bt\\(\\s*['\`]([^'\`]+)|['\`]((?:${Object.keys(en).join('|')}):[^'\`\\s]+)['\`]`,
  'g',
);

function listKeys(node, prefix) {
  return Object.entries(node).flatMap(([name, child]) => [
    prefix + name.replace(/_(zero|one|other)$/, ''),
    ...(typeof child === 'string' ? [] : listKeys(child, `${prefix}${name}.`)),
  ]);
}

const definedKeys = Object.entries(en).flatMap(([namespace, node]) =>
  listKeys(node, `${namespace}:`),
);

// An interpolated part of a key matches any text. Screen tests fail on a key missing at run time.
function isKeyDefined(key) {
  const pattern = new RegExp(`^${key.replace(/\$\{.*?(\}|$)/g, '.+')}$`);
  return definedKeys.some((definedKey) => pattern.test(definedKey));
}

function listUsedKeys(fileName) {
  const source = readFileSync(path.join('src', fileName), 'utf8');
  const namespaces = [...source.matchAll(NAMESPACE_PATTERN)].map((match) => match[1]);
  if (namespaces.length === 0 || source.includes('useTranslation()')) namespaces.push('common');
  return [...source.matchAll(KEY_PATTERN)]
    .map((match) => match[1] ?? match[2])
    .map((key) => ({
      fileName,
      candidates: key.includes(':') ? [key] : namespaces.map((namespace) => `${namespace}:${key}`),
    }));
}

it('defines every text key that the source uses', () => {
  const usedKeys = readdirSync('src', { recursive: true })
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .flatMap(listUsedKeys);

  expect(usedKeys).not.toHaveLength(0);
  expect(usedKeys.filter(({ candidates }) => !candidates.some(isKeyDefined))).toEqual([]);
});

it("interpolates users' text as text", () => {
  expect(i18n.t('noMatch', { query: 'A & B <Trust> {{label}} $t(save)' })).toBe(
    'Nothing matches “A & B <Trust> {{label}} $t(save)”.',
  );
});

it('never shows the message of an unknown error', () => {
  expect(getErrorMessage(new Error('SQLITE_FULL'))).toBe('That didn’t work. Please try again.');
});
