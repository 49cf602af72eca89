import { screen } from '@testing-library/react-native';

import { ACTIVE_ENTITLEMENT } from './generatedPlans';
import { createTestContext, launchApp, navigateTo, pressButton, pressControl } from './renderApp';

/** Opens the wizard of `type`, which is purchased if it must be, and returns the test context. */
export async function renderWizard(type, plan, stepId) {
  const context = await createTestContext({ plan });
  if (type !== 'will') context.account.entitlements = [ACTIVE_ENTITLEMENT];
  await launchApp(context);
  await navigateTo('Wizard', { type, stepId });

  const getDocument = () => context.listServerRecords('document').find(({ id }) => id === type);
  return { ...context, getDocument, getAnswers: () => getDocument().answers };
}

export function chooseAnswer(title) {
  return pressControl('radio', new RegExp(title));
}

export async function pressNext(pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) await pressButton('Next');
}

export function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
