import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { FormField } from '../../components/FormField';
import { RecordEditorScreen } from '../../components/records';
import { Card, DateField, TextField, useDialog } from '../../components/ui';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { getSigningDateRange, signedCopySchema } from '../../lib/signedCopyForm';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { selectSignedCopiesOfType } from '../../redux/documentSelectors';
import { saveSignedCopy } from '../../redux/documentThunks';
import { deleteRecord } from '../../redux/recordThunks';
import { layout } from '../../styles/layout';
import { selectDocumentVersion } from './documentVersion';

/** Records that the generated document `type` was signed, or edits the copy `signedCopyId`. */
export function SignedCopyEditScreen({ route }) {
  const { t } = useTranslation('signing');
  const { type, signedCopyId } = route.params;
  const store = useStore();
  const showDialog = useDialog();
  const currentDate = useSelector(selectCurrentDate);
  const signedCopies = useSelector((state) => selectSignedCopiesOfType(state, type));
  // Read once, so that a version that another device generates meanwhile is not marked signed.
  const [version] = useState(() => selectDocumentVersion(store.getState(), type, signedCopyId));
  const { generatedAt } = version;

  async function requestDeletion({ id }) {
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: t('form.removeTitle'),
      message: t('form.removeMessage'),
      actions: [{ label: t('form.removeConfirm'), variant: 'danger' }],
    });
    if (isConfirmed) await store.dispatch(deleteRecord('signed_copy', id));
    return isConfirmed;
  }

  const editor = useRecordEditor({
    type: 'signed_copy',
    id: signedCopyId,
    schema: signedCopySchema,
    getFormValues: (signedCopy) => ({
      signedOn: signedCopy?.signedOn ?? currentDate,
      originalLocation: (signedCopy ?? signedCopies[0])?.originalLocation ?? '',
    }),
    saveFields: (fields) => saveSignedCopy(version, fields),
    requestDeletion,
  });

  return (
    <RecordEditorScreen
      editor={editor}
      title={t('form.title')}
      subtitle={t(`common:documentType.${type}`)}
      deleteLabel={t('form.remove')}
    >
      <Card style={layout.formStack}>
        <FormField
          control={editor.form.control}
          name="signedOn"
          component={DateField}
          label={t('form.signedOn')}
          {...getSigningDateRange({ signedCopies, signedCopyId, generatedAt, currentDate })}
        />
        <FormField
          control={editor.form.control}
          name="originalLocation"
          component={TextField}
          label={t('form.location')}
          placeholder={t('form.locationPlaceholder')}
          hint={t('form.locationHint')}
          multiline
        />
      </Card>
    </RecordEditorScreen>
  );
}
