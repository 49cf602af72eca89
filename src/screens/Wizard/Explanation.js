import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Icon, Sheet, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { useWizardText } from './useWizardText';

/** A link that opens the explanation of the legal term in `step`. */
export function Explanation({ context, step }) {
  const { t } = useTranslation('wizard');
  const formatText = useWizardText(context);
  const [isOpen, setIsOpen] = useState(false);
  const title = formatText(step, 'explanation.title');
  const paragraphs = formatText(step, 'explanation.body').split('\n\n');
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={title} onPress={openSheet} style={[layout.row, styles.link]}>
        <Icon name="help-circle-outline" color="accent" />
        <Text variant="title" color="accent" style={layout.shrink}>
          {title}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet
          title={title}
          onClose={closeSheet}
          footer={<Button variant="tinted" label={t('closeExplanation')} onPress={closeSheet} />}
        >
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.sm,
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.xs,
  },
});
