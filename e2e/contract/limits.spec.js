import { expect, test } from '@playwright/test';
import { subYears } from 'date-fns/subYears';

import { formatCalendarDate, parseCalendarDate } from '../../src/lib/dates';
import { nameSchema, optionalTextSchema } from '../../src/lib/fieldSchemas';
import { createProfileSchema } from '../../src/lib/profileForm';
import { isWithinRecordSize } from '../../src/lib/recordSize';
import { buildAsset, buildProfile } from '../../test/builders';
import { createEmailAddress, createSession } from '../support/accounts';

// The app checks each limit before the server does, so the two must agree at its boundary.

async function isAcceptedByServer(type, { id, ...data }) {
  const { api } = await createSession(createEmailAddress());
  try {
    await api.putRecord({ type, id, updatedAt: new Date().toISOString(), data });
    return true;
  } catch (error) {
    if (!error.isRejection) throw error;
    return false;
  }
}

for (const [title, field, schema, text, expected] of [
  ['a name of 80 emoji', 'name', nameSchema, '🏡'.repeat(80), true],
  ['a name of 81 letters', 'name', nameSchema, 'a'.repeat(81), false],
  ['a name of one next-line character', 'name', nameSchema, '\u0085', false],
  ['notes of 2,000 emoji', 'notes', optionalTextSchema, '🏡'.repeat(2000), true],
  ['notes of 2,001 letters', 'notes', optionalTextSchema, 'a'.repeat(2001), false],
]) {
  test(`both sides ${expected ? 'accept' : 'refuse'} ${title}`, async () => {
    expect({
      app: schema.safeParse(text).success,
      server: await isAcceptedByServer('asset', buildAsset({ [field]: text })),
    }).toEqual({ app: expected, server: expected });
  });
}

for (const [byteCount, expected] of [
  [1_000_000, true],
  [1_000_001, false],
]) {
  test(`both sides ${expected ? 'accept' : 'refuse'} a body of ${byteCount} bytes`, async () => {
    const data = { type: 'will', status: 'draft', templateVersion: '1', answers: { text: '' } };
    data.answers.text = 'a'.repeat(
      byteCount - JSON.stringify({ updatedAt: new Date(), data }).length,
    );

    expect({
      app: isWithinRecordSize(data),
      server: await isAcceptedByServer('document', { ...data, id: 'will' }),
    }).toEqual({ app: expected, server: expected });
  });
}

for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`both sides accept a planner on their 18th birthday in ${timeZone}`, async () => {
    const currentDate = new Date().toLocaleDateString('en-CA', { timeZone });
    const dob = formatCalendarDate(subYears(parseCalendarDate(currentDate), 18));
    const profile = buildProfile({ id: 'profile', dob });

    expect({
      app: createProfileSchema(currentDate).safeParse(profile).success,
      server: await isAcceptedByServer('profile', profile),
    }).toEqual({ app: true, server: true });
  });
}
