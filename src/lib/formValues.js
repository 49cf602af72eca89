import isEqual from 'fast-deep-equal';

/**
 * Returns `storedValues` with each field that `editedValues` changed from `baseValues`. A list is
 * one field: merging shares by index could give a percentage to the wrong person.
 */
export function mergeFormValues({ baseValues, editedValues, storedValues }) {
  const editedEntries = Object.entries(editedValues).filter(
    ([name, value]) => !isEqual(value, baseValues[name]),
  );
  return { ...storedValues, ...Object.fromEntries(editedEntries) };
}
