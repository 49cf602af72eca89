import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../components/FormField';
import {
  DeceasedField,
  FullNameField,
  PersonBirthDateField,
  RelationshipField,
} from '../../components/people/PersonFields';
import { RecordEditorScreen } from '../../components/records';
import { Card, TextField } from '../../components/ui';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import {
  beneficiarySchema,
  getBeneficiaryFormValues,
  isBirthDateRequired,
} from '../../lib/beneficiaryForm';
import { saveBeneficiary } from '../../redux/beneficiaryThunks';
import { layout } from '../../styles/layout';
import { CompleteMark } from './CompleteMark';
import { ContactCard } from './ContactCard';
import { SavedOverlay } from './SavedOverlay';
import { SharesAndRoles } from './SharesAndRoles';
import { useBeneficiaryDeletion } from './useBeneficiaryDeletion';

export function BeneficiaryEditScreen({ navigation, route }) {
  const { t } = useTranslation('beneficiaries');
  const beneficiaryId = route.params?.beneficiaryId;
  const editor = useRecordEditor({
    type: 'beneficiary',
    id: beneficiaryId,
    schema: beneficiarySchema,
    getFormValues: getBeneficiaryFormValues,
    saveFields: saveBeneficiary,
    requestDeletion: useBeneficiaryDeletion(),
    shouldCloseOnSave: false,
  });
  const { control } = editor.form;
  const [relationship, isDeceased] = useWatch({ control, name: ['relationship', 'isDeceased'] });
  const isPerson = relationship !== 'charity';
  const isDobRequired = isBirthDateRequired({ relationship, isDeceased });

  return (
    <>
      <RecordEditorScreen
        editor={editor}
        title={beneficiaryId ? t('editTitle') : t('newTitle')}
        trailing={editor.record?.formComplete && <CompleteMark size={32} accessible />}
        deleteLabel={t('delete')}
      >
        <Card style={layout.formStack}>
          <FullNameField control={control} relationship={relationship} />
          <RelationshipField control={control} />
          {isPerson && (
            <PersonBirthDateField
              control={control}
              relationship={relationship}
              label={isDobRequired ? t('common:dateOfBirth') : t('optionalDob')}
              isClearable={!isDobRequired}
            />
          )}
        </Card>
        <ContactCard control={control} />
        {editor.record && <SharesAndRoles beneficiary={editor.record} />}
        <Card style={layout.stack}>
          <FormField
            control={control}
            name="notes"
            component={TextField}
            label={t('records:notes')}
            hint={t('notesHint')}
            multiline
          />
          {isPerson && <DeceasedField control={control} />}
        </Card>
      </RecordEditorScreen>
      {editor.isSaved && <SavedOverlay onFinish={navigation.goBack} />}
    </>
  );
}
