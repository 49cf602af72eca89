import { z } from 'zod';

import { completeSharesSchema } from '../../lib/shareForm';
import { listBeneficiaryIds } from '../will/gifts';
import { filterLivingRows, listLivingPeople } from './context';
import { createChoiceField } from './fields';
import {
  canBackupsInherit,
  findContingentPreset,
  findResiduePreset,
  findSuggestedResiduePreset,
  listContingentPresets,
  listResiduePresets,
} from './presets';

const CUSTOM_OPTION = { value: 'custom', icon: 'options', textKey: 'willQuestions:presets.custom' };

const NO_BACKUP_OPTION = {
  value: 'none',
  icon: 'remove-circle',
  textKey: 'willQuestions:contingent.none',
  shares: [],
};

function createSharesField(answerName) {
  return {
    kind: 'shares',
    name: 'shares',
    isVisible: (values) => values.preset === CUSTOM_OPTION.value,
    getValue: ({ answers }) => answers[answerName] ?? [],
    filterValue: filterLivingRows,
    getSchema: () => completeSharesSchema,
  };
}

function hasPresetBackups(context) {
  return Boolean(findResiduePreset(context)?.contingentShares);
}

/** Returns the stored backups, or undefined if the contingent step must ask again. */
function getRetainedBackups(context, residuaryShares) {
  const { contingentShares } = context.answers;
  const isRetained =
    !hasPresetBackups(context) && canBackupsInherit(contingentShares, residuaryShares);
  return isRetained || contingentShares?.length === 0 ? contingentShares : undefined;
}

export const residueStep = {
  id: 'residue',
  textKey: 'willQuestions:residue',
  fields: [
    createChoiceField({
      name: 'preset',
      listOptions: (context) => [...listResiduePresets(context), CUSTOM_OPTION],
      isVisible: (values, context) =>
        values.preset !== CUSTOM_OPTION.value || listResiduePresets(context).length > 0,
      getValue(context) {
        const isAnswered = context.answers.residuaryShares?.length > 0;
        if (isAnswered || listResiduePresets(context).length === 0) {
          return (findResiduePreset(context) ?? CUSTOM_OPTION).value;
        }
        return findSuggestedResiduePreset(context)?.value ?? null;
      },
    }),
    createSharesField('residuaryShares'),
  ],
  answerNames: ['residuaryShares', 'contingentShares'],
  buildAnswers(values, context) {
    const preset = listResiduePresets(context).find(({ value }) => value === values.preset);
    const residuaryShares = preset?.shares ?? values.shares;
    return {
      residuaryShares,
      contingentShares: preset?.contingentShares ?? getRetainedBackups(context, residuaryShares),
    };
  },
};

function listContingentOptions(context) {
  return [...listContingentPresets(context), CUSTOM_OPTION, NO_BACKUP_OPTION];
}

export const contingentStep = {
  id: 'contingent',
  textKey: 'willQuestions:contingent',
  isFollowUp: true,
  isAsked: (context) => !hasPresetBackups(context),
  listSubjects: (context) =>
    listLivingPeople(context, listBeneficiaryIds(context.answers.residuaryShares)),
  fields: [
    createChoiceField({
      name: 'preset',
      listOptions: listContingentOptions,
      getValue(context) {
        const { contingentShares } = context.answers;
        if (!contingentShares) return null;
        if (contingentShares.length === 0) return NO_BACKUP_OPTION.value;
        return (findContingentPreset(context) ?? CUSTOM_OPTION).value;
      },
    }),
    {
      ...createSharesField('contingentShares'),
      getSchema: ({ answers }) =>
        completeSharesSchema.pipe(
          z.custom(
            (shares) => canBackupsInherit(shares, answers.residuaryShares),
            'backupRepeated',
          ),
        ),
    },
  ],
  answerNames: ['contingentShares'],
  buildAnswers(values, context) {
    const option = listContingentOptions(context).find(({ value }) => value === values.preset);
    return { contingentShares: option.shares ?? values.shares };
  },
};
