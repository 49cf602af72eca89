import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { REVIEW_STEP_ID } from '../documents/questions';
import { generateDocument } from '../redux/documentThunks';
import { useAsyncAction } from './useAsyncAction';
import { useOpenWizard } from './useOpenWizard';

const REFUSAL_CODES = ['document_blocked', 'document_locked'];

/**
 * Returns `[regenerateDocument(type), isRunning]`. It opens Preview on success, Review when a
 * check blocks, and the Paywall when the type is locked.
 */
export function useRegenerateDocument() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openWizard = useOpenWizard();

  return useAsyncAction(async (type) => {
    try {
      await dispatch(generateDocument(type));
      if (navigation.isFocused()) navigation.navigate('Preview', { type }, { pop: true });
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
      openWizard(type, REVIEW_STEP_ID);
    }
  });
}
