import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { showToast } from '../components/ui';
import { mergeFormValues } from '../lib/formValues';
import { selectRecord } from '../redux/recordSelectors';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useServices } from './useServices';

/**
 * Runs the screen that edits the record `type` and `id`, or creates one when `id` is undefined.
 * `saveFields(fields)` returns a thunk, and `requestDeletion(record)` resolves to whether the
 * screen should close. It closes after a save too, unless `shouldCloseOnSave` is false.
 */
export function useRecordEditor({
  type,
  id,
  schema,
  getFormValues,
  saveFields,
  requestDeletion,
  shouldCloseOnSave = true,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const record = useSelector((state) => selectRecord(state, type, id));
  const [initialValues] = useState(() => getFormValues(record));
  // null, saved or deleted.
  const [outcome, setOutcome] = useState(null);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  useDiscardGuard(form.formState.isDirty && !outcome);

  async function handleValidFields(fields) {
    // A deleted id never returns, so a record deleted on another device is saved under a new id.
    await dispatch(saveFields({ ...fields, id: record?.id }));
    setOutcome('saved');
    Keyboard.dismiss();
    haptics.playSuccess();
    showToast(t('saved'));
  }

  const [submitForm, isSaving] = useAsyncAction(() =>
    form.handleSubmit(handleValidFields, haptics.playError)(),
  );
  const [deleteRecord, isDeleting] = useAsyncAction(async () => {
    if (await requestDeletion(record)) setOutcome('deleted');
  });
  const isBusy = isSaving || isDeleting || outcome !== null;

  const mergeStoredRecord = useEffectEvent(() => {
    const baseValues = form.formState.defaultValues;
    const storedValues = getFormValues(record);
    if (isBusy || isEqual(storedValues, baseValues)) return;
    const values = mergeFormValues({ baseValues, editedValues: form.getValues(), storedValues });
    form.reset(storedValues, { keepFieldsRef: true });
    form.reset(values, { keepFieldsRef: true, keepDefaultValues: true });
  });

  useEffect(() => {
    if (record) mergeStoredRecord();
  }, [record]);

  useEffect(() => {
    if (outcome === 'deleted' || (outcome === 'saved' && shouldCloseOnSave)) navigation.goBack();
  }, [navigation, outcome, shouldCloseOnSave]);

  function getRemoteChange() {
    if (!id || isBusy) return null;
    if (!record) return 'deleted';
    return isEqual(getFormValues(record), initialValues) ? null : 'edited';
  }

  return {
    form,
    record,
    isBusy,
    isSaved: outcome === 'saved',
    remoteChange: getRemoteChange(),
    submitForm,
    deleteRecord,
  };
}
