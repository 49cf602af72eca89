import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveThemePreference, selectThemePreference } from '../../redux/deviceSlice';
import { Section } from './Section';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function ThemeSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const themePreference = useSelector(selectThemePreference);
  const [saveTheme] = useAsyncAction((value) => dispatch(saveThemePreference(value)));

  return (
    <Section title={t('theme.title')}>
      <SegmentedControl
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={themePreference}
        onChange={saveTheme}
      />
    </Section>
  );
}
