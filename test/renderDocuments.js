import { screen } from '@testing-library/react-native';

import familyPlan from '../dev/plans/family-colorado.json';
import { markGenerated, markSigned } from './generatedPlans';
import { updateAsset } from './planEdits';
import { openTab, pressButton, renderApp } from './renderApp';

export const readyPlan = markGenerated(familyPlan, 'will');
export const signedPlan = markSigned(readyPlan, 'will');
export const renameCar = (plan) => updateAsset(plan, 'car', { name: 'Blue wagon' });

export const getViewer = () => screen.getByLabelText('Pages of Last Will and Testament');

export async function openDocuments(plan) {
  const context = await renderApp({ plan });
  await openTab('Documents');
  return context;
}

export async function openWill(plan) {
  const context = await openDocuments(plan);
  await pressButton(/^Last Will and Testament/);
  return context;
}
