import { nameSchema, optionalTextSchema } from './fieldSchemas';

describe('nameSchema', () => {
  it.each(["Ștefan O'Brien-Nguyễn", 'A & B <Trust>', 'Cabin 🏡'])('keeps %j unchanged', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it('collapses whitespace', () => {
    expect(nameSchema.parse('  Ana\t\nRuiz ')).toBe('Ana Ruiz');
  });

  it('removes characters that cannot be stored', () => {
    expect(nameSchema.parse('Ana\u0000\ud83c')).toBe('Ana');
  });

  it.each([
    ['   ', 'nameRequired'],
    ['\u0085', 'nameRequired'],
    ['a'.repeat(81), 'nameTooLong'],
  ])('refuses %j with %s', (name, expected) => {
    expect(nameSchema.safeParse(name).error.issues[0].message).toBe(expected);
  });
});

describe('optionalTextSchema', () => {
  it('keeps line breaks', () => {
    expect(optionalTextSchema.parse('One\r\nTwo')).toBe('One\nTwo');
  });

  it('refuses 2,001 characters', () => {
    const { error } = optionalTextSchema.safeParse('a'.repeat(2001));

    expect(error.issues[0].message).toBe('textTooLong');
  });

  it('converts blank text to null', () => {
    expect(optionalTextSchema.parse(' ')).toBeNull();
  });
});
