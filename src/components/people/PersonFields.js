import { useTranslation } from 'react-i18next';

import { RELATIONSHIPS } from '../../constants/records';
import { isChildOrStepchild } from '../../lib/beneficiaryForm';
import { BirthDateField } from '../BirthDateField';
import { FormField } from '../FormField';
import { ChipGroup, SwitchRow, TextField } from '../ui';

const TYPICAL_CHILD_AGE = 10;
// The relationship and isDeceased decide whether these fields are required.
const REVALIDATION_RULES = { deps: ['dob', 'email'] };

// The error for a missing contact is under the e-mail field, and a phone number also clears it.
const PHONE_RULES = { deps: 'email' };

export function FullNameField({ relationship, ...props }) {
  const { t } = useTranslation('people');
  return (
    <FormField
      name="fullName"
      component={TextField}
      label={t('fullName')}
      hint={relationship === 'charity' ? t('charityNameHint') : t('fullNameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      // Autofill would offer the planner's own name.
      autoComplete="off"
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation('beneficiaries');
  return (
    <FormField
      name="email"
      component={TextField}
      label={t('contact.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="next"
      {...props}
    />
  );
}

export function PhoneField(props) {
  const { t } = useTranslation('beneficiaries');
  return (
    <FormField
      name="phone"
      rules={PHONE_RULES}
      component={TextField}
      label={t('contact.phone')}
      inputMode="tel"
      autoComplete="off"
      returnKeyType="done"
      {...props}
    />
  );
}

export function RelationshipField(props) {
  const { t } = useTranslation('people');
  const options = RELATIONSHIPS.map((value) => ({
    value,
    label: t(`common:relationship.${value}`),
  }));
  return (
    <FormField
      name="relationship"
      rules={REVALIDATION_RULES}
      component={ChipGroup}
      label={t('relationship')}
      options={options}
      {...props}
    />
  );
}

export function PersonBirthDateField({ relationship, ...props }) {
  const typicalAge = isChildOrStepchild({ relationship }) ? TYPICAL_CHILD_AGE : undefined;
  return <FormField name="dob" component={BirthDateField} typicalAge={typicalAge} {...props} />;
}

export function DeceasedField(props) {
  const { t } = useTranslation('people');
  return (
    <FormField
      name="isDeceased"
      rules={REVALIDATION_RULES}
      component={SwitchRow}
      label={t('isDeceased')}
      hint={t('isDeceasedHint')}
      {...props}
    />
  );
}
