import {
  appendShareRow,
  completeSharesSchema,
  parseValidShares,
  partialSharesSchema,
} from './shareForm';

function buildRows(...percents) {
  return percents.map((percent, index) => ({ beneficiaryId: `person-${index}`, percent }));
}

const listPercents = (rows) => rows.map((row) => row.percent);

function listIssues(schema, rows) {
  return schema.safeParse(rows).error.issues.map(({ path, message }) => ({ path, message }));
}

describe('partialSharesSchema', () => {
  it('converts typed text to decimal strings', () => {
    const shares = partialSharesSchema.parse(buildRows('50%', '33,33', '.5'));

    expect(listPercents(shares)).toEqual(['50.00', '33.33', '0.50']);
  });

  it('keeps the id of an allocation', () => {
    const shares = partialSharesSchema.parse([{ id: 'a1', beneficiaryId: 'ana', percent: '5' }]);

    expect(shares).toEqual([{ id: 'a1', beneficiaryId: 'ana', percent: '5.00' }]);
  });

  it('rejects a total of 100.01', () => {
    expect(listIssues(partialSharesSchema, buildRows('50', '50.01'))).toEqual([
      { path: [], message: 'totalExceeded' },
    ]);
  });

  it('reports an invalid percentage at its row', () => {
    expect(listIssues(partialSharesSchema, buildRows('50', '33.333'))).toEqual([
      { path: [1, 'percent'], message: 'tooManyDecimals' },
    ]);
  });
});

describe('completeSharesSchema', () => {
  it('accepts a total of 99.99', () => {
    expect(completeSharesSchema.safeParse(buildRows('33.33', '33.33', '33.33')).success).toBe(true);
  });

  it.each([
    [[], 'totalIncomplete'],
    [['99.98'], 'totalIncomplete'],
    [['60', '50'], 'totalExceeded'],
  ])('rejects %j with %s', (percents, message) => {
    expect(listIssues(completeSharesSchema, buildRows(...percents))).toEqual([
      { path: [], message },
    ]);
  });
});

describe('appendShareRow', () => {
  it('gives the first row 100%', () => {
    expect(appendShareRow([], 'ana')).toEqual([{ beneficiaryId: 'ana', percent: '100.00' }]);
  });

  it('keeps an even split even', () => {
    const rows = appendShareRow(buildRows('50', '50.00'), 'ana');

    expect(listPercents(rows)).toEqual(['33.34', '33.33', '33.33']);
  });

  it('gives the new row the remainder of a custom split', () => {
    expect(listPercents(appendShareRow(buildRows('62'), 'ana'))).toEqual(['62', '38.00']);
  });

  it('leaves the new row empty when a custom split has no remainder', () => {
    expect(listPercents(appendShareRow(buildRows('70', '30'), 'ana'))).toEqual(['70', '30', '']);
  });
});

it('omits a row with invalid text from the running total', () => {
  expect(listPercents(parseValidShares(buildRows('1e2', '25')))).toEqual(['25.00']);
});
