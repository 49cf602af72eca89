import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Selectable, SelectionMark, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { IconList } from './IconList';
import { SectionCard } from './SectionCard';

// The ticks help during the signing itself, so they are not saved.
function ChecklistStep({ stepNumber, text }) {
  const { t } = useTranslation('signing');
  const styles = useStyles();
  const [isDone, setIsDone] = useState(false);

  return (
    <Selectable
      role="checkbox"
      isSelected={isDone}
      onPress={() => setIsDone(!isDone)}
      style={styles.step}
    >
      <SelectionMark role="checkbox" isSelected={isDone} color="success" />
      <View style={layout.fill}>
        <Text variant="overline" color={isDone ? 'success' : 'accent'} style={styles.stepNumber}>
          {t('step', { stepNumber })}
        </Text>
        <Text color={isDone ? 'secondaryText' : 'text'}>{text}</Text>
      </View>
    </Selectable>
  );
}

/** Who attends, who must not witness, and the steps of `guide`, from buildSigningGuide. */
export function SigningChecklist({ guide }) {
  const { t } = useTranslation('signing');

  return (
    <>
      {guide.attendees.length > 0 && (
        <SectionCard title={t('attendees')}>
          <IconList icon="person" items={guide.attendees} />
        </SectionCard>
      )}
      {guide.witnessRule ? (
        <SectionCard title={t('excludedWitnesses')}>
          <View style={layout.wrap}>
            {guide.excludedWitnessNames.map((name, index) => (
              <Badge key={index} label={name} tone="danger" />
            ))}
          </View>
          <Text>{guide.witnessRule}</Text>
        </SectionCard>
      ) : null}
      <SectionCard title={t('steps')}>
        {guide.steps.map((text, index) => (
          <ChecklistStep key={text} stepNumber={index + 1} text={text} />
        ))}
      </SectionCard>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  stepNumber: { paddingTop: 5, paddingBottom: SPACING.xs },
}));
