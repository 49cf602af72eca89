import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '../../../components/PersonAvatar';
import { Button, ChoiceCard, Notice, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { layout } from '../../../styles/layout';
import { useWizardText } from '../useWizardText';

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

function PersonCard({ option: { person, noteKey }, ...props }) {
  const { t } = useTranslation('wizard');
  const relationship = t(`common:relationship.${person.relationship}`);
  return (
    <ChoiceCard
      leading={<PersonAvatar beneficiary={person} />}
      title={person.fullName}
      subtitle={noteKey ? t('personDetail', { relationship, detail: t(noteKey) }) : relationship}
      {...props}
    />
  );
}

function OptionCard({ context, option, ...props }) {
  const formatText = useWizardText(context);
  if (option.person) return <PersonCard option={option} {...props} />;
  const title = formatText(option, 'title');
  const description = formatText(option, 'description');
  return <ChoiceCard icon={option.icon} title={title} subtitle={description} {...props} />;
}

export function RadioGroup({ context, step, options, value, onChange }) {
  const formatText = useWizardText(context);
  const topic = formatText(step, 'topic');
  if (options.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={topic} style={layout.stack}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          context={context}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function RestrictionNotice({ context, field }) {
  const formatText = useWizardText(context);
  const restriction = field.getRestriction?.(context);
  if (!restriction) return null;
  return <Notice tone="accent" icon="information-circle" message={formatText(restriction)} />;
}

export function ChoiceControl(props) {
  const { context, field } = props;
  return (
    <>
      <RadioGroup {...props} options={field.listOptions(context)} />
      <RestrictionNotice context={context} field={field} />
    </>
  );
}

export function ChecklistControl({ context, field, value, onChange }) {
  const { t } = useTranslation('wizard');
  const options = field.listOptions(context);
  const isAllSelected = value.length === options.length;

  return (
    <>
      {field.canSelectAll && (
        <View style={[layout.wrap, styles.summary]}>
          <Text variant="label" color="secondaryText">
            {t('selectedCount', { selectedCount: value.length, totalCount: options.length })}
          </Text>
          <Button
            variant="link"
            isCompact
            label={isAllSelected ? t('clearAll') : t('selectAll')}
            onPress={() => onChange(isAllSelected ? [] : options.map((option) => option.value))}
          />
        </View>
      )}
      {options.map((option) => (
        <OptionCard
          key={option.value}
          role="checkbox"
          context={context}
          option={option}
          isSelected={value.includes(option.value)}
          onPress={() => onChange(toggleValue(value, option.value))}
        />
      ))}
      <RestrictionNotice context={context} field={field} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
