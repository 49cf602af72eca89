import { z } from 'zod';

import { optionalTextSchema } from '../../lib/fieldSchemas';
import { normalizeSelection } from '../poa/input';

/*
 * A field has:
 * - `kind`, which selects its control, and `name`, its key in the form values;
 * - `getValue(context)`: the form value for the stored answer, or else a suggested one;
 * - `getSchema(context)`: validates the form value and converts it to the answer;
 * - optionally `filterValue(value, context)`: removes the list items that are no longer offered;
 * - optionally `isVisible(values, context)`.
 *
 * An option is `{value, person}` or `{value, textKey, params?, icon?}`.
 */

function listValues(options) {
  return options.map((option) => option.value);
}

/** One of `listOptions(context)`. `getRestriction(context)` may say why an option is missing. */
export function createChoiceField({ name, listOptions, defaultValue = null, ...field }) {
  return {
    kind: 'choice',
    name,
    listOptions,
    getValue(context) {
      const values = listValues(listOptions(context));
      if (values.length === 1) return values[0];
      return values.includes(context.answers[name]) ? context.answers[name] : defaultValue;
    },
    getSchema: (context) => z.literal(listValues(listOptions(context)), 'choiceRequired'),
    ...field,
  };
}

/** Any number of `listOptions(context)`. */
export function createChecklistField({ name, listOptions, defaultValue = [], ...field }) {
  return {
    kind: 'checklist',
    name,
    listOptions,
    getValue: ({ answers }) => answers[name] ?? defaultValue,
    filterValue: (value, context) => normalizeSelection(listValues(listOptions(context)), value),
    getSchema: () => z.array(z.string()),
    ...field,
  };
}

export function createTextField(name) {
  return {
    kind: 'text',
    name,
    getValue: ({ answers }) => answers[name] ?? '',
    getSchema: () => optionalTextSchema,
  };
}
