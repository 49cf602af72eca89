import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isChildOrStepchild } from '../../lib/beneficiaryForm';
import { getErrorMessage } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { Button, FieldError, Text } from '../ui';
import {
  DeceasedField,
  FullNameField,
  PersonBirthDateField,
  RelationshipField,
} from './PersonFields';

/** The content of a sheet for `form`, from usePersonForm. */
export function PersonForm({ form, isRelationshipPreset, relationships, canMarkDeceased }) {
  const { control } = form;
  const relationship = useWatch({ control, name: 'relationship' });
  const isChild = isChildOrStepchild({ relationship });
  const isNameOnlyField = isRelationshipPreset && !isChild;

  return (
    <>
      <FullNameField
        control={control}
        relationship={relationship}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isNameOnlyField ? form.savePerson : undefined}
      />
      {!isRelationshipPreset && (
        <RelationshipField control={control} relationships={relationships} />
      )}
      {isChild && <PersonBirthDateField control={control} relationship={relationship} />}
      {isChild && canMarkDeceased && <DeceasedField control={control} />}
    </>
  );
}

/** Save, or the discard question: a dialog cannot be presented over a sheet on iOS. */
export function PersonFormFooter({ form }) {
  const { t } = useTranslation();
  useAnnouncement(form.isConfirmingDiscard ? t('discard.title') : null);

  if (form.isConfirmingDiscard) {
    return (
      <>
        <Text variant="title" style={layout.centerText}>
          {t('discard.title')}
        </Text>
        <View style={layout.row}>
          <Button
            variant="outlined"
            label={t('discard.cancel')}
            onPress={form.cancelDiscard}
            style={layout.fill}
          />
          <Button
            variant="danger"
            label={t('discard.confirm')}
            onPress={form.confirmDiscard}
            style={layout.fill}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <FieldError error={form.saveError && getErrorMessage(form.saveError)} />
      <Button label={t('save')} isLoading={form.isSaving} onPress={form.savePerson} />
    </>
  );
}
