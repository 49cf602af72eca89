import { act, renderHook } from '@testing-library/react-native';

import { pressButton } from '../../../test/renderApp';
import { DialogProvider, useDialog } from './Dialog';

/** Opens two dialogs in turn, and returns the promise of each one's result. */
function showTwoDialogs() {
  const { result } = renderHook(useDialog, { wrapper: DialogProvider });
  const promises = [];
  for (const title of ['First', 'Second']) {
    act(() => {
      promises.push(result.current({ icon: 'trash', title, actions: [{ label: 'Delete' }] }));
    });
  }
  return promises;
}

it('cancels a dialog that another replaces', async () => {
  const [firstResult] = showTwoDialogs();

  expect(await firstResult).toBeNull();
});

it('gives the pressed action to the dialog that is shown', async () => {
  const [, secondResult] = showTwoDialogs();

  await pressButton('Delete');

  expect(await secondResult).toBe(true);
});
