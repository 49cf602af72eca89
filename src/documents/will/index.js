import { listWillChanges } from './changes';
import { validateWill } from './checks';
import { buildWillInput } from './input';
import { willTemplateV1 } from './v1';

export const willDefinition = {
  requiresState: true,
  validate: validateWill,
  buildInput: buildWillInput,
  listChanges: listWillChanges,
  templateVersion: '1',
  templates: { 1: willTemplateV1 },
};
