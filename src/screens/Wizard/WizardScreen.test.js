import { CommonActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import family from '../../../dev/plans/family-colorado.json';
import { markGenerated } from '../../../test/generatedPlans';
import { updateAsset, updateDocument, updatePerson } from '../../../test/planEdits';
import {
  fillField,
  flushUpdates,
  launchApp,
  navigateTo,
  openTab,
  performAccessibilityAction,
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

async function pressSystemBack() {
  act(() => navigationRef.dispatch(CommonActions.goBack()));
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

describe('Android back', () => {
  it('goes to the previous step', async () => {
    await renderWizard('will', family);
    await pressNext();

    await pressSystemBack();

    expectHeading('Who’s in your family?');
  });

  it('leaves from the first step', async () => {
    await renderWizard('will', family);

    await pressSystemBack();

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
});

it.each([
  ['enables', 'family', true],
  ['disables', 'gifts', false],
])('%s the iOS swipe on the %s step', async (_, currentStepId, expected) => {
  await renderWizard('will', updateDocument(family, 'will', { currentStepId }));

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(expected);
});

describe('an unfinished change', () => {
  async function leaveInvalidAmount(plan = family) {
    const context = await renderWizard('will', plan, 'gifts');
    await fillField('Amount for Valley Food Bank', '1.25');
    await waitForAutosave();
    await fillField('Amount for Valley Food Bank', '1.250');
    await pressButton('Back');
    return context;
  }

  it('blocks Regenerate, which opens Review', async () => {
    await leaveInvalidAmount(updateAsset(markGenerated(family, 'will'), 'car', { name: 'Van' }));
    await pressButton('Close');
    await openTab('Documents');

    await pressButton(/Regenerate/);

    expect(screen.getByText('Gifts: a change isn’t finished')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create my will' })).toBeDisabled();
  });

  it('can be discarded in favor of the earlier answer', async () => {
    await leaveInvalidAmount();

    await pressButton('Discard the unfinished change');

    expect(screen.getByText('Valley Food Bank gets $2,500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create my will' })).toBeEnabled();
  });

  it('is deleted with the person whom it names', async () => {
    const { getAnswers } = await leaveInvalidAmount();
    await pressButton('Close');
    await openTab('Beneficiaries');

    await performAccessibilityAction(/^Valley/, 'delete');
    await pressButton('Delete');

    expect(getAnswers().drafts).toBeUndefined();
  });
});

it('renames a namesake without contact details from the notice on Review', async () => {
  const plan = updatePerson(family, 'leo', { fullName: 'Mia Moreno', dob: '2017-12-01' });
  await renderWizard('will', plan, 'review');

  await pressButton(/^Two people are named Mia Moreno/);
  await fillField('Full name', 'Mia Rose Moreno');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Create my will' })).toBeEnabled();
});

it('is replaced by Preview', async () => {
  await renderWizard('will', family, 'review');

  await pressButton('Create my will');
  await flushUpdates();

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Preview']);
});
