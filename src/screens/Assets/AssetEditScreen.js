import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../components/FormField';
import { ShareTotal } from '../../components/people';
import { RecordEditorScreen } from '../../components/records';
import { Card, TextField } from '../../components/ui';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { assetSchema, getAssetFormValues, getDefaultTransferMethod } from '../../lib/assetForm';
import { saveAsset } from '../../redux/assetThunks';
import { layout } from '../../styles/layout';
import { AllocationsCard } from './AllocationsCard';
import { AssetDetailsCard } from './AssetDetailsCard';
import { TransferMethodCard } from './TransferMethodCard';
import { useAssetDeletion } from './useAssetDeletion';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function AssetEditScreen({ route }) {
  const { t } = useTranslation('assets');
  const assetId = route.params?.assetId;
  const editor = useRecordEditor({
    type: 'asset',
    id: assetId,
    schema: assetSchema,
    getFormValues: getAssetFormValues,
    saveFields: saveAsset,
    requestDeletion: useAssetDeletion(),
  });
  const { control, getValues, setValue } = editor.form;
  const hasShares = useWatch({ control, name: 'allocations', compute: (rows) => rows.length > 0 });
  const hasChosenMethodRef = useRef(false);

  function handleTypeChange(newType) {
    const { type, transferMethod } = getValues();
    // A stored method that differs from its type's default was chosen in an earlier edit.
    if (!hasChosenMethodRef.current && transferMethod === getDefaultTransferMethod(type)) {
      setValue('transferMethod', getDefaultTransferMethod(newType), USER_EDIT_OPTIONS);
    }
    setValue('type', newType, USER_EDIT_OPTIONS);
  }

  function handleMethodChange(transferMethod) {
    hasChosenMethodRef.current = true;
    setValue('transferMethod', transferMethod, USER_EDIT_OPTIONS);
  }

  return (
    <RecordEditorScreen
      editor={editor}
      title={assetId ? t('editTitle') : t('newTitle')}
      summary={hasShares && <ShareTotal control={control} name="allocations" />}
      deleteLabel={t('delete')}
    >
      <AssetDetailsCard control={control} assetId={assetId} onTypeChange={handleTypeChange} />
      <AllocationsCard control={control} />
      <TransferMethodCard control={control} onChange={handleMethodChange} />
      <Card style={layout.formStack}>
        <FormField
          control={control}
          name="institution"
          component={TextField}
          label={t('institution')}
          hint={t('institutionHint')}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
        />
        <FormField
          control={control}
          name="notes"
          component={TextField}
          label={t('records:notes')}
          hint={t('notesHint')}
          multiline
        />
      </Card>
    </RecordEditorScreen>
  );
}
