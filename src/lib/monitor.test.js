import { countDaysUntilDue, getDisplayState, listReminderTimes } from './monitor';

const MONITOR = {
  state: 'active',
  graceDays: 7,
  currentTime: '2027-01-09T18:00:00.000Z',
  nextDue: '2027-02-05T18:00:00.000Z',
};

describe('countDaysUntilDue', () => {
  it("counts from the server's time when the phone's date is earlier", () => {
    expect(countDaysUntilDue(MONITOR, '2026-06-01')).toBe(27);
  });

  it("counts from the phone's date when the cached time is earlier", () => {
    expect(countDaysUntilDue(MONITOR, '2027-02-01')).toBe(4);
  });
});

describe('getDisplayState', () => {
  it.each([
    ['active', '2027-02-04', 'active'],
    ['active', '2027-02-05', 'checkin_due'],
    ['active', '2027-03-01', 'checkin_due'],
    ['grace', '2027-03-01', 'grace'],
  ])('shows %s on %s as %s', (state, currentDate, expectedState) => {
    expect(getDisplayState({ ...MONITOR, state }, currentDate)).toBe(expectedState);
  });
});

describe('listReminderTimes', () => {
  const listIsoTimes = (isoTime) =>
    listReminderTimes(MONITOR, Date.parse(isoTime)).map((time) => new Date(time).toISOString());

  it('starts at the due time', () => {
    expect(listIsoTimes('2027-01-09T18:00:00.000Z')[0]).toBe('2027-02-05T18:00:00.000Z');
  });

  it('lists only the remaining days of the grace period', () => {
    expect(listIsoTimes('2027-02-11T18:00:00.000Z')).toEqual([
      '2027-02-12T18:00:00.000Z',
      '2027-02-13T18:00:00.000Z',
    ]);
  });
});
