import { screen } from '@testing-library/react-native';

import { buildPlan, buildProfile } from '../../../test/builders';
import {
  createTestContext,
  fillField,
  flushUpdates,
  launchApp,
  pressButton,
  pressDialogButton,
  renderApp,
  TEST_EMAIL,
} from '../../../test/renderApp';

const UNREACHABLE_MESSAGE = 'We can’t reach Heirwell. Check your connection and try again.';

const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');
const expectHome = () => expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('e-mail sign-in', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderApp({ isSignedIn: false }));
    await pressButton('Continue with e-mail');
  });

  async function requestCode(typedEmail = TEST_EMAIL) {
    await fillField('E-mail address', typedEmail);
    await pressButton('Send code');
    return server.getEmailCode(TEST_EMAIL);
  }

  it('signs in on the sixth digit, whatever the case and spacing of the address', async () => {
    await fillField('Six-digit code', await requestCode(' Elena@Example.COM '));

    expectHome();
  });

  it('accepts a pasted code with a space', async () => {
    const code = await requestCode();

    await fillField('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expectHome();
  });

  it('explains a malformed address', async () => {
    await requestCode('elena@');

    expectText('Enter an e-mail address like name@example.com.');
  });

  it('sends the code on Retry after a failure', async () => {
    server.isReachable = false;
    await requestCode();
    expectText(UNREACHABLE_MESSAGE);
    server.isReachable = true;

    await pressButton('Retry');

    expectText('We sent a code to elena@example.com.');
  });

  it('clears a wrong code and says so', async () => {
    const code = await requestCode();

    await fillField('Six-digit code', getWrongCode(code));

    expectText(/^That code isn’t right/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('accepts the right code after a wrong one', async () => {
    const code = await requestCode();
    await fillField('Six-digit code', getWrongCode(code));

    await fillField('Six-digit code', code);

    expectHome();
  });

  it('asks for the missing digits of a short code', async () => {
    await requestCode();
    await fillField('Six-digit code', '123');

    await pressButton('Continue');

    expectText('Enter all six digits.');
  });

  it('keeps the code for Retry after a network failure', async () => {
    const code = await requestCode();
    server.isReachable = false;
    await fillField('Six-digit code', code);
    server.isReachable = true;

    await pressButton('Retry');

    expectHome();
  });

  it('counts down before it offers to resend', async () => {
    await requestCode();

    expectText('Send a new code in 30 seconds');
    expect(screen.queryByRole('button', { name: /Send a new code/ })).not.toBeOnTheScreen();
  });

  it('resends the code after 30 seconds', async () => {
    const firstCode = await requestCode();
    await server.createApi().verifyEmailCode(TEST_EMAIL, firstCode);
    await flushUpdates(30_000);

    await pressButton('Send a new code');
    await fillField('Six-digit code', server.getEmailCode(TEST_EMAIL));

    expectHome();
  });
});

describe('provider sign-in', () => {
  it.each(['Google', 'Facebook'])('opens Onboarding on first use of %s', async (providerName) => {
    await renderApp({ isSignedIn: false });

    await pressButton(`Continue with ${providerName}`);

    expectText('First, about you');
  });

  it.each([
    ['cancel', 'Sign-in was canceled before it finished.'],
    ['refuse', 'That sign-in wasn’t approved. Try again, or use your e-mail.'],
    ['hang', 'That took too long. Check your connection and try again.'],
  ])('shows a message and Retry after outcome=%s', async (outcome, expectedMessage) => {
    const { services } = await renderApp({ isSignedIn: false });
    services.oauth.chooseOutcome.mockResolvedValueOnce(outcome);
    await pressButton('Continue with Google');
    await flushUpdates(15_000);
    expectText(expectedMessage);

    await pressButton(/Retry/);

    expectText('First, about you');
  });

  it('opens a locked plan without a second prompt', async () => {
    const plan = buildPlan({ profile: buildProfile({ biometricLock: true }) });
    const { services } = await renderApp({ plan, isSignedIn: false });
    services.oauth.requestCredential = async () => ({ token: TEST_EMAIL });
    services.biometrics.authenticateUser.mockResolvedValue('cancelled');

    await pressButton('Continue with Google');

    expectHome();
  });
});

it('explains an expired session on Welcome', async () => {
  const { server, services } = await renderApp();

  server.revokeSessions();
  services.network.emitChange();
  await flushUpdates();

  expectText('Please sign in again');
});

describe('a failed first sync', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
    context.server.isReachable = false;
    await launchApp(context);
  });

  it('reports the failure instead of opening Onboarding', () => {
    expectText('We couldn’t load your plan');
  });

  it('opens Home on Retry', async () => {
    context.server.isReachable = true;

    await pressButton('Retry');

    expectHome();
  });

  it('lets the user sign out', async () => {
    await pressButton('Sign out');
    await pressDialogButton('Sign out?', 'Sign out');

    expectText('Your will, free, in minutes');
  });
});
