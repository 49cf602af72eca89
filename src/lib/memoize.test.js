import { memoizeByReference } from './memoize';

const listNames = memoizeByReference((person) => [person.name]);

it('returns the same value for the same object', () => {
  const person = { name: 'Ana' };

  expect(listNames(person)).toBe(listNames(person));
});

it('computes a new value for another object', () => {
  listNames({ name: 'Ana' });

  expect(listNames({ name: 'Leo' })).toEqual(['Leo']);
});
