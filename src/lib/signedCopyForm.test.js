import { getSigningDateRange, signedCopySchema } from './signedCopyForm';

const currentDate = '2027-03-20';
const signedCopies = [
  { id: 'newest', signedOn: '2027-03-10' },
  { id: 'middle', signedOn: '2027-02-10' },
  { id: 'oldest', signedOn: '2027-01-10' },
];

it('allows a new copy from the day of generation to the current date', () => {
  const generatedAt = '2027-03-15T12:00:00Z';

  expect(getSigningDateRange({ signedCopies, generatedAt, currentDate })).toEqual({
    minDate: '2027-03-15',
    maxDate: '2027-03-20',
  });
});

it('keeps an edited copy between its neighbors', () => {
  expect(getSigningDateRange({ signedCopies, signedCopyId: 'middle', currentDate })).toEqual({
    minDate: '2027-01-10',
    maxDate: '2027-03-10',
  });
});

it('allows the current date when generatedAt is in the future', () => {
  const generatedAt = '2027-04-01T12:00:00Z';

  expect(getSigningDateRange({ signedCopies: [], generatedAt, currentDate })).toEqual({
    minDate: '2027-03-20',
    maxDate: '2027-03-20',
  });
});

it('refuses a blank originalLocation', () => {
  const { error } = signedCopySchema.safeParse({ signedOn: currentDate, originalLocation: '  ' });

  expect(error.issues.map(({ message }) => message)).toEqual(['locationRequired']);
});
