import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListCard, Text, useIsTextLarge } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';

/** A card of short explanations. Each topic has a title and a message under `textKey`. */
export function TopicList({ textKey, iconsByTopic, tone }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <ListCard>
      {Object.entries(iconsByTopic).map(([topic, icon]) => (
        // Focusable, so that a keyboard can scroll a screen that has no control in its content.
        <View key={topic} accessible tabIndex={0} style={styles.topic}>
          {!isTextLarge && <IconTile icon={icon} tone={tone} />}
          <View style={layout.fill}>
            <Text variant="title">{t(`${textKey}.${topic}.title`)}</Text>
            <Text variant="secondary">{t(`${textKey}.${topic}.message`)}</Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
});
