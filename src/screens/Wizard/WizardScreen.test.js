import { CommonActions, StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import family from '../../../dev/plans/family-colorado.json';
import { markGenerated } from '../../../test/generatedPlans';
import { updateDocument } from '../../../test/planEdits';
import {
  fillField,
  flushUpdates,
  launchApp,
  navigateTo,
  openTab,
  pressButton,
} from '../../../test/renderApp';
import { chooseAnswer, expectHeading, pressNext, renderWizard } from '../../../test/renderWizard';
import { navigationRef } from '../../navigation/navigationRef';

const WISHES_LABEL = 'Funeral wishes (optional)';

const newFamily = { ...family, documents: [] };

const waitForAutosave = () => flushUpdates(500);

async function restartWizard(context) {
  screen.unmount();
  await launchApp(context);
  await navigateTo('Wizard', { type: 'will' });
}

async function dispatchNavigation(action) {
  act(() => navigationRef.dispatch(action));
  await flushUpdates();
}

function expectChosen(name) {
  expect(screen.getByRole('radio', { name })).toBeChecked();
}

describe('saving', () => {
  it('keeps every answer and the step through Back, an edit and a restart', async () => {
    const context = await renderWizard('will', newFamily);
    await pressNext(3);
    for (const answer of ['Ana Ruiz', 'No backup', 'Carmen Ruiz']) {
      await chooseAnswer(answer);
      await pressNext();
    }
    await pressButton('Back');
    await pressButton('Back');
    await chooseAnswer('Carmen Ruiz');
    await waitForAutosave();

    await restartWizard(context);

    expectHeading('Who should step in if Ana can’t?');
    expectChosen(/Carmen Ruiz/);
    await pressNext();
    expectHeading('Who should carry out your will?');
    expectChosen(/Carmen Ruiz/);
  });

  it.each(['Back', 'Close'])('saves text that was just typed on %s', async (buttonName) => {
    const { getAnswers } = await renderWizard('will', family, 'wishes');

    await fillField(WISHES_LABEL, 'No flowers.');
    await pressButton(buttonName);

    expect(getAnswers().funeralWishes).toBe('No flowers.');
    expect(screen.queryByLabelText(WISHES_LABEL)).toBeNull();
  });

  it('saves text that was just typed when the app leaves the foreground', async () => {
    const { getAnswers } = await renderWizard('will', family, 'wishes');

    await fillField(WISHES_LABEL, 'No flowers.');
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    onAppStateChange('background');
    await flushUpdates();

    expect(getAnswers().funeralWishes).toBe('No flowers.');
  });

  it('keeps an invalid amount as typed through a restart', async () => {
    const plan = updateDocument(family, 'will', { currentStepId: 'gifts' });
    const context = await renderWizard('will', plan);
    await fillField('Amount for Valley Food Bank', '1.250');
    await waitForAutosave();

    await restartWizard(context);

    expect(screen.getByLabelText('Amount for Valley Food Bank')).toHaveDisplayValue('1.250');
  });

  it('keeps a half-typed amount out of the will and says so on Review', async () => {
    await renderWizard('will', family, 'gifts');

    await fillField('Amount for Valley Food Bank', '1.25');
    await waitForAutosave();
    await fillField('Amount for Valley Food Bank', '1.250');
    await pressButton('Back');

    expect(screen.getByText('Valley Food Bank gets $2,500')).toBeOnTheScreen();
    expect(screen.getByText('Gifts: you didn’t finish a change')).toBeOnTheScreen();
  });

  it('shows Saved only once the input is stored', async () => {
    await renderWizard('will', family, 'wishes');

    await fillField(WISHES_LABEL, 'No flowers.');
    expect(screen.queryByText('Saved')).toBeNull();

    await waitForAutosave();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('asks before closing when the input cannot be stored', async () => {
    const { services } = await renderWizard('will', family, 'wishes');
    jest.spyOn(services.asyncStorage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await fillField(WISHES_LABEL, 'No flowers.');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText(WISHES_LABEL)).toHaveDisplayValue('No flowers.');
  });

  it('keeps a ready will current when a step is confirmed unchanged', async () => {
    await renderWizard('will', markGenerated(family, 'will'), 'gifts');

    await pressNext();
    await pressButton('Close');
    await openTab('Documents');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('changes nothing when a step with a suggested answer is only opened', async () => {
    const { getDocument } = await renderWizard('will', newFamily, 'residue');

    await waitForAutosave();
    await pressButton('Close');

    expect(getDocument()).toBeUndefined();
  });
});

describe.each([
  ['Android back', CommonActions.goBack()],
  ['the iOS swipe', StackActions.pop()],
])('%s', (_, action) => {
  it('goes to the previous step', async () => {
    await renderWizard('will', family);
    await pressNext();

    await dispatchNavigation(action);

    expectHeading('Who’s in your family?');
  });

  it('leaves from the first step', async () => {
    await renderWizard('will', family);

    await dispatchNavigation(action);

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
});

it('is replaced by Preview', async () => {
  await renderWizard('will', family, 'review');

  await pressButton('Create my will');
  await flushUpdates();

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Preview']);
});
