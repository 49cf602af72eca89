import { useTranslation } from 'react-i18next';

/**
 * Returns `formatText({textKey, params?, itemKeys?}, name?)`, where `name` is a key nested under
 * `textKey`. Every text can use the state's terms, and can have a variant per document type.
 */
export function useWizardText({ type, terms }) {
  const { t } = useTranslation();

  return function formatText({ textKey, params, itemKeys }, name) {
    const items = itemKeys?.map((itemKey) => t(itemKey)).join(', ');
    return t(name ? `${textKey}.${name}` : textKey, { ...terms, ...params, items, context: type });
  };
}
