import { useTranslation } from 'react-i18next';

import { getShortName } from '../../lib/names';
import { SheetFormFooter } from '../SheetFormFooter';
import { Sheet } from '../ui';
import { PersonForm } from './PersonForm';
import { usePersonForm } from './usePersonForm';

/**
 * Edits `person`, or adds someone without contact details. A preset `relationship` is not asked.
 * The caller unmounts it in `onSaved(id)` and in `onClose`.
 */
export function PersonSheet({
  person,
  relationship,
  canMarkDeceased,
  title,
  onSaved,
  onClose,
  children,
}) {
  const { t } = useTranslation('people');
  const form = usePersonForm({ person: person ?? { relationship }, onSaved, onClose });
  const defaultTitle = person
    ? t('editPerson', { name: getShortName(person) })
    : t('addPerson', { context: relationship });

  return (
    <Sheet
      title={title ?? defaultTitle}
      onClose={form.requestClose}
      footer={<SheetFormFooter form={form} />}
    >
      <PersonForm
        form={form}
        isRelationshipPreset={Boolean(relationship)}
        canMarkDeceased={canMarkDeceased}
      />
      {children}
    </Sheet>
  );
}
