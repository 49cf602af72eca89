import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, HeroCard, ProgressRing, Text, useIsTextLarge } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useOpenWizard } from '../../hooks/useOpenWizard';
import { useRegenerateDocument } from '../../hooks/useRegenerateDocument';
import { selectDocumentChanges } from '../../redux/documentSelectors';
import { selectNextStep } from '../../redux/progressSelectors';
import { layout } from '../../styles/layout';
import { useProgressItems } from './useProgressItems';

function FirstChange({ documentType }) {
  const { t } = useTranslation('home');
  const [{ textKey, params }, ...otherChanges] = useSelector((state) =>
    selectDocumentChanges(state, documentType),
  );
  return (
    <Text variant="secondary" color="onHeroSecondary">
      {t('nextStep.regenerate.changes', { change: t(textKey, params), count: otherChanges.length })}
    </Text>
  );
}

export function NextStepCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const openWizard = useOpenWizard();
  const [regenerateDocument, isRegenerating] = useRegenerateDocument();
  const { name, documentType } = useSelector(selectNextStep);
  const items = useProgressItems().filter((item) => !item.isUnavailable);
  const counts = { doneCount: items.filter((item) => item.isDone).length, itemCount: items.length };

  function openStep() {
    if (name === 'regenerate') regenerateDocument(documentType);
    else if (name === 'sign') navigation.navigate('Signing', { type: documentType });
    else if (documentType) openWizard(documentType);
    else if (name === 'addAssets') navigation.navigate('AssetEdit');
    else if (name === 'complete') navigation.navigate('Documents');
    else navigation.navigate('Monitoring');
  }

  return (
    <HeroCard style={layout.row}>
      <View style={styles.text}>
        <Text variant="overline" color="onHeroSecondary">
          {name === 'complete' ? t('nextStep.complete.label') : t('nextStep.label')}
        </Text>
        <Text role="heading" variant="headline" color="onHero">
          {t(`nextStep.${name}.title`, { document: documentType && t(`document.${documentType}`) })}
        </Text>
        {name === 'regenerate' && <FirstChange documentType={documentType} />}
        <Button
          variant="hero"
          isCompact
          label={t(`nextStep.${name}.action`)}
          trailingIcon="arrow-forward"
          isLoading={isRegenerating}
          onPress={openStep}
          style={styles.button}
        />
      </View>
      {!isTextLarge && (
        <ProgressRing
          fraction={counts.doneCount / counts.itemCount}
          value={t('ring.value', counts)}
          caption={t('ring.caption')}
          label={t('ring.label', counts)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 6 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
