import { runWithoutLock } from './lockSlice';

// Each thunk opens system UI for `file`, `{fileName, mimeType, bytes}`.

/** Resolves to saved or cancelled. */
export function saveFile(file) {
  return (dispatch, getState, { services }) =>
    dispatch(runWithoutLock(() => services.files.saveFile(file)));
}

export function shareFile(file) {
  return (dispatch, getState, { services }) =>
    dispatch(runWithoutLock(() => services.files.shareFile(file)));
}

/** Prints a copy under `file.fileName`, because the print job takes its name from the file. */
export function printFile(file) {
  return async (dispatch, getState, { services }) => {
    const uri = await services.files.writeTemporaryFile(file);
    await dispatch(runWithoutLock(() => services.print.printPdf(uri)));
  };
}
