import { buildFileName } from './fileNames';

it('keeps accents and apostrophes', () => {
  expect(buildFileName(['Will', "Ștefan O'Brien-Nguyễn", '2027-01-09'], 'pdf')).toBe(
    "Will - Ștefan O'Brien-Nguyễn - 2027-01-09.pdf",
  );
});

it('removes path separators and reserved characters', () => {
  expect(buildFileName(['Will', 'A/B <Trust> #1: 50%'], 'pdf')).toBe('Will - A B Trust 1 50.pdf');
});

it('omits a part that has no usable character', () => {
  expect(buildFileName(['Will', '???'], 'pdf')).toBe('Will.pdf');
});

it('stays within 255 bytes for an 80-character name of 4-byte characters', () => {
  const parts = ['Health Care Power of Attorney Form Guide', '𠮷'.repeat(80), 'signed 2027-01-09'];

  expect(Buffer.byteLength(buildFileName(parts, 'pdf'))).toBe(247);
});
