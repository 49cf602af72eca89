import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset, buildPlan } from '../../../test/builders';
import {
  deleteRemoteRecord,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  writeRemoteRecord,
} from '../../../test/renderApp';

async function openEditor(buttonName, assets) {
  const context = await renderApp({ plan: buildPlan({ assets }) });
  await openTab('Assets');
  await pressButton(buttonName);
  return context;
}

const openHouse = () => openEditor(/^House/, [buildAsset()]);

async function startAsset(assets = []) {
  const context = await openEditor('Add asset', assets);
  await fillField('Name', 'Cabin');
  await pressControl('radio', 'Real estate');
  return context;
}

describe('editor', () => {
  it('saves a new asset once after a double tap, in one storage write', async () => {
    const { server, services } = await startAsset();
    server.isReachable = false;
    const multiSet = jest.spyOn(services.asyncStorage, 'multiSet');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(multiSet.mock.calls).toEqual([[[expect.any(Array)]]]);
  });

  it('formats the value on blur', async () => {
    await openHouse();
    await fillField('Estimated value', '1.250.000,00');

    fireEvent(screen.getByLabelText('Estimated value'), 'blur');
    await flushUpdates();

    expect(screen.getByLabelText('Estimated value')).toHaveDisplayValue('1,250,000');
  });

  it('presets the transfer method by type', async () => {
    await startAsset();

    await pressControl('radio', 'Life insurance');

    expect(screen.getByRole('radio', { name: /^By a beneficiary form/ })).toBeChecked();
  });

  it('keeps a transfer method that the planner chose', async () => {
    await startAsset();
    await pressControl('radio', /^Through my will/);

    await pressControl('radio', 'Life insurance');

    expect(screen.getByRole('radio', { name: /^Through my will/ })).toBeChecked();
  });

  it('replaces the former primary home', async () => {
    const { listServerRecords } = await startAsset([buildAsset({ isPrimaryHome: true })]);
    await pressControl('switch', 'This is my primary home');

    await pressButton('Save');

    expect(listServerRecords('asset')).toMatchObject([
      { name: 'House', isPrimaryHome: false },
      { name: 'Cabin', isPrimaryHome: true },
    ]);
  });

  it('asks before discarding an edit', async () => {
    await startAsset();

    await pressButton('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the form when storage is full', async () => {
    const { services } = await startAsset();
    jest.spyOn(services.asyncStorage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/^We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
  });

  it('deletes an edited asset and closes without the discard question', async () => {
    await openHouse();
    await fillField('Name', 'Cabin');
    await pressButton('Delete asset');

    await pressButton('Delete');

    expect(screen.getByText('Add your first asset')).toBeOnTheScreen();
  });
});

describe('a change on another device during an edit', () => {
  it('is merged with the edited fields', async () => {
    const context = await openHouse();
    await fillField('Name', 'Cabin');
    await writeRemoteRecord(context, 'asset', buildAsset({ name: 'Barn', estValue: '5.00' }));
    expect(screen.getByText('Changed on another device')).toBeOnTheScreen();

    await pressButton('Save');

    expect(context.listServerRecords('asset')).toMatchObject([{ name: 'Cabin', estValue: '5.00' }]);
  });

  it('offers to save a deleted asset as new', async () => {
    const context = await openHouse();
    await fillField('Name', 'Cabin');
    await deleteRemoteRecord(context, 'asset', 'house');

    await pressButton('Save as new');

    expect(context.listServerRecords('asset')).toMatchObject([{ name: 'Cabin' }]);
  });
});
