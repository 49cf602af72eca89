import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectGeneratedDocument } from '../redux/documentSelectors';
import { useOpenWizard } from './useOpenWizard';

/** Returns `openDocument(type)`. A generated document opens even when its type is locked. */
export function useOpenDocument() {
  const navigation = useNavigation();
  const store = useStore();
  const openWizard = useOpenWizard();

  return function openDocument(type) {
    if (selectGeneratedDocument(store.getState(), type)) navigation.navigate('Preview', { type });
    else openWizard(type);
  };
}
