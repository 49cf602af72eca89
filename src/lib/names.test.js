import { formatList, getInitials, getShortName } from './names';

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

describe('formatList', () => {
  it.each([
    [['Mia'], 'Mia'],
    [['Mia', 'Leo'], 'Mia and Leo'],
    [['Mia', 'Leo', 'Ana'], 'Mia, Leo and Ana'],
  ])('joins %j as %j', (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });
});
