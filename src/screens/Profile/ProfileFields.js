import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BirthDateField } from '../../components/BirthDateField';
import { FormField } from '../../components/FormField';
import { Card, ChipGroup, Notice, SelectField, TextField } from '../../components/ui';
import { MARITAL_STATUSES } from '../../constants/records';
import { OTHER_REGION, STATE_NAMES } from '../../constants/regions';
import { layout } from '../../styles/layout';

const STATE_OPTIONS = Object.entries(STATE_NAMES).map(([value, label]) => ({ value, label }));
const STATUSES_WITH_HINT = ['partnered', 'separated'];

export function ProfileFields({ control }) {
  const { t } = useTranslation('profile');
  const [region, maritalStatus] = useWatch({ control, name: ['region', 'maritalStatus'] });
  const hasStatusHint = STATUSES_WITH_HINT.includes(maritalStatus);

  return (
    <Card style={layout.formStack}>
      <FormField
        control={control}
        name="legalName"
        component={TextField}
        label={t('legalName.label')}
        placeholder={t('legalName.placeholder')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField control={control} name="dob" component={BirthDateField} />
      <FormField
        control={control}
        name="region"
        component={SelectField}
        label={t('region.label')}
        placeholder={t('region.placeholder')}
        options={[
          ...STATE_OPTIONS,
          { value: OTHER_REGION, label: t('region.other'), isFallback: true },
        ]}
      />
      {region === OTHER_REGION && <Notice icon="earth" message={t('region.otherNotice')} />}
      <FormField
        control={control}
        name="maritalStatus"
        component={ChipGroup}
        label={t('maritalStatus.label')}
        hint={hasStatusHint ? t(`maritalStatus.hints.${maritalStatus}`) : null}
        options={MARITAL_STATUSES.map((value) => ({
          value,
          label: t(`maritalStatus.options.${value}`),
        }))}
      />
    </Card>
  );
}
