import { screen } from '@testing-library/react-native';

import { buildPlan, buildProfile } from '../../../test/builders';
import {
  fillField,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  selectDate,
} from '../../../test/renderApp';

async function selectRegion(name) {
  await pressButton(/^State or region/);
  await pressControl('radio', name);
}

describe('Onboarding', () => {
  let context;

  beforeEach(async () => {
    const time = new Date(2027, 0, 9, 21).toISOString();
    context = await renderApp({ plan: buildPlan({ profile: null }), time });
  });

  async function submitProfile(dob) {
    await fillField('Full legal name', ' Walter  Novak ');
    await selectDate('Date of birth', dob);
    await selectRegion('Ohio');
    await pressControl('radio', 'Widowed');
    await pressButton('Continue');
  }

  it('saves the profile and opens Home', async () => {
    await submitProfile('1948-03-02');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(context.listServerRecords('profile')).toMatchObject([
      { legalName: 'Walter Novak', dob: '1948-03-02', region: 'OH', maritalStatus: 'widowed' },
    ]);
  });

  it('refuses a planner at 21:00 on the day before their 18th birthday', async () => {
    await submitProfile('2009-01-10');

    expect(screen.getByText('January 10, 2009')).toBeOnTheScreen();
    expect(screen.getByText('You must be 18 or older to use Heirwell.')).toBeOnTheScreen();
  });

  it('says what is unavailable outside the 50 states and DC', async () => {
    await selectRegion('Somewhere else');

    expect(screen.getByText(/only for the 50 US states and DC/)).toBeOnTheScreen();
  });
});

describe('ProfileEdit', () => {
  const notificationPreferences = { push: false, email: true };
  let context;

  beforeEach(async () => {
    context = await renderApp({
      plan: buildPlan({ profile: buildProfile({ notificationPreferences }) }),
    });
    await navigateTo('ProfileEdit');
    await fillField('Full legal name', 'Elena Ruiz');
  });

  it('saves the edit and keeps the preferences', async () => {
    await pressButton('Save');

    expect(context.listServerRecords('profile')).toMatchObject([
      { legalName: 'Elena Ruiz', region: 'CO', notificationPreferences },
    ]);
  });

  it('closes after a save', async () => {
    await pressButton('Save');

    expect(screen.queryByLabelText('Full legal name')).not.toBeOnTheScreen();
  });

  it('asks before discarding the edit', async () => {
    await pressButton('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the edit on screen when the save fails', async () => {
    jest.spyOn(context.services.asyncStorage, 'multiSet').mockRejectedValueOnce(new Error('full'));

    await pressButton('Save');

    expect(screen.getByText(/^We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full legal name')).toHaveDisplayValue('Elena Ruiz');
  });
});

it('offers "Somewhere else" when no state matches the search', async () => {
  await renderApp();
  await navigateTo('ProfileEdit');
  await pressButton(/^State or region/);

  await fillField('Search', 'Ontario');

  expect(screen.getByRole('radio', { name: 'Somewhere else' })).toBeOnTheScreen();
});
