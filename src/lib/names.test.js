import { formatList, getInitials, getShortName, indexDistinctNames } from './names';

describe('getInitials', () => {
  it.each([
    ['Elena Sofía Moreno', 'EM'],
    ["Ștefan O'Brien-Nguyễn", 'ȘO'],
    ['A & B <Trust>', 'AT'],
    ['cher', 'C'],
  ])('abbreviates %j as %s', (fullName, expected) => {
    expect(getInitials(fullName)).toBe(expected);
  });
});

describe('getShortName', () => {
  it('keeps the whole name of a charity', () => {
    expect(getShortName({ fullName: 'Valley Food Bank', relationship: 'charity' })).toBe(
      'Valley Food Bank',
    );
  });
});

describe('indexDistinctNames', () => {
  const ana = { id: 'ana', fullName: 'Ana Ruiz', relationship: 'sibling', dob: '1988-04-02' };

  it.each([
    ['first name', { fullName: 'Mia Ruiz' }, ['Ana', 'Mia']],
    ['full name', { fullName: 'ana Vega' }, ['Ana Ruiz', 'ana Vega']],
    ['relationship', { relationship: 'parent' }, ['Ana Ruiz (sibling)', 'Ana Ruiz (parent)']],
    ['year of birth', { dob: '1990-01-01' }, ['Ana Ruiz (1988)', 'Ana Ruiz (1990)']],
  ])('distinguishes two people by %s', (_, fields, expected) => {
    const namesById = indexDistinctNames([ana, { ...ana, id: 'other', ...fields }]);

    expect([...namesById.values()]).toEqual(expected);
  });
});

describe('formatList', () => {
  it.each([
    [['Mia'], 'Mia'],
    [['Mia', 'Leo'], 'Mia and Leo'],
    [['Mia', 'Leo', 'Ana'], 'Mia, Leo and Ana'],
  ])('joins %j as %j', (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });
});
