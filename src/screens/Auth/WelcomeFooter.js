import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';

export function WelcomeFooter() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();

  return (
    <View>
      <Text variant="secondary" style={styles.disclaimer}>
        {t('welcome.disclaimer')}
      </Text>
      <View style={styles.links}>
        <Button
          variant="link"
          isCompact
          label={t('about:privacy.header')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          variant="link"
          isCompact
          label={t('about:legal.header')}
          onPress={() => navigation.navigate('LegalNotice')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { fontSize: 13, textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
