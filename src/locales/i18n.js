// Hermes lacks Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import {
  MAX_NAME_LENGTH,
  MAX_PDF_COUNT,
  MAX_RECORD_COUNTS,
  MAX_TEXT_LENGTH,
} from '../constants/limits';
import * as en from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...en } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: {
    // React Native renders strings as text, so HTML escaping would show as "&amp;".
    escapeValue: false,
    defaultVariables: {
      maxNameLength: MAX_NAME_LENGTH,
      maxTextLength: MAX_TEXT_LENGTH,
      maxAssetCount: MAX_RECORD_COUNTS.asset,
      maxBeneficiaryCount: MAX_RECORD_COUNTS.beneficiary,
      maxSignedCopyCount: MAX_RECORD_COUNTS.signed_copy,
      maxPdfCount: MAX_PDF_COUNT,
    },
  },
});

/** Returns the user's sentence for `error.code`. An error's own message is never shown. */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error.code}`, 'errors:unknown']);
}
