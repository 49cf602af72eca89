import { buildNotifiablePlan, buildVerifier } from './monitorBuilders';
import { createTestContext, launchApp, navigateTo } from './renderApp';

/** Returns a test context whose monitor has one verifier, is due on February 5, and has `fields`. */
export async function createMonitorContext(fields, plan = buildNotifiablePlan()) {
  const context = await createTestContext({ plan });
  context.account.monitor = {
    state: 'active',
    nextDue: '2027-02-05T18:00:00.000Z',
    verifiers: [buildVerifier({ id: 'carmen' })],
    ...fields,
  };
  return context;
}

export async function renderMonitorHome(fields, plan) {
  const context = await createMonitorContext(fields, plan);
  await launchApp(context);
  return context;
}

export async function renderMonitoring(fields, plan) {
  const context = await renderMonitorHome(fields, plan);
  await navigateTo('Monitoring');
  return context;
}
