import { createChoiceField, createTextField } from './fields';

export const ESTATE_PLAN_STEPS = [
  {
    id: 'values',
    textKey: 'estatePlanQuestions:values',
    fields: [
      createChoiceField({
        name: 'includeValues',
        defaultValue: false,
        listOptions: () => [
          { value: false, icon: 'eye-off', textKey: 'estatePlanQuestions:values.omit' },
          { value: true, icon: 'eye', textKey: 'estatePlanQuestions:values.include' },
        ],
      }),
    ],
  },
  {
    id: 'message',
    textKey: 'estatePlanQuestions:message',
    fields: [createTextField('executorMessage')],
  },
];
