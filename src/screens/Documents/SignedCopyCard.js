import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, RowContent, Text } from '../../components/ui';
import { formatMediumDate } from '../../lib/dates';
import { layout } from '../../styles/layout';

export function SignedCopyCard({ signedCopy, isLatest }) {
  const { t } = useTranslation('signing');
  const navigation = useNavigation();
  const date = formatMediumDate(signedCopy.signedOn);
  const params = { type: signedCopy.documentType, signedCopyId: signedCopy.id };

  return (
    <Card style={layout.stack}>
      <RowContent
        icon={isLatest ? 'ribbon' : 'archive'}
        tone={isLatest ? 'success' : 'neutral'}
        title={t('documents:signedOn', { date })}
        subtitle={isLatest ? t('copy.latest') : t('copy.replaced')}
      />
      <View>
        <Text variant="overline" color="secondaryText">
          {t('copy.location')}
        </Text>
        <Text>{signedCopy.originalLocation}</Text>
      </View>
      <View style={layout.wrap}>
        <Button
          variant="tinted"
          isCompact
          label={t('copy.open')}
          aria-label={t('copy.openLabel', { date })}
          onPress={() => navigation.push('Preview', params)}
          style={styles.button}
        />
        <Button
          variant="outlined"
          isCompact
          label={t('copy.edit')}
          aria-label={t('copy.editLabel', { date })}
          onPress={() => navigation.navigate('SignedCopyEdit', params)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
