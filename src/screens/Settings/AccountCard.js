import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { HeroCard, Text, useIsTextLarge } from '../../components/ui';
import { RADIUS } from '../../constants/theme';
import { formatMediumDate } from '../../lib/dates';
import { getInitials } from '../../lib/names';
import { selectUser } from '../../redux/accountSlice';
import { selectProfile } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';

export function AccountCard() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { legalName } = useSelector(selectProfile);
  const user = useSelector(selectUser);

  return (
    <HeroCard style={layout.row}>
      {!isTextLarge && (
        <View aria-hidden style={[layout.center, styles.avatar]}>
          <Text variant="heading" color="heroButtonText" maxFontSizeMultiplier={1}>
            {getInitials(legalName)}
          </Text>
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="heading" color="onHero">
          {legalName}
        </Text>
        {user && (
          <>
            <Text variant="secondary" color="onHeroSecondary">
              {t(`account.provider.${user.authProvider}`)}
            </Text>
            <Text variant="secondary" color="onHeroSecondary">
              {t('account.memberSince', { date: formatMediumDate(user.createdAt) })}
            </Text>
          </>
        )}
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { width: 56, height: 56, borderRadius: RADIUS.pill, backgroundColor: colors.heroAccent },
}));
