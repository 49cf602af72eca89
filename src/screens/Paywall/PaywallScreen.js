import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SelfHelpFootnote } from '../../components/SelfHelpFootnote';
import { Button, Notice } from '../../components/ui';
import { PAID_DOCUMENT_TYPES } from '../../constants/records';
import { REVIEW_STEP_ID } from '../../documents/questions';
import { selectEntitlementStatus } from '../../redux/billingSlice';
import { selectDocument } from '../../redux/documentSelectors';
import { selectProfile } from '../../redux/recordSelectors';
import { OfferList } from './OfferList';
import { PaywallHero } from './PaywallHero';
import { PurchaseFooter } from './PurchaseFooter';

/** Continues to the wizard of `type`, at `stepId`, once it is unlocked. */
export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation('paywall');
  const { type, stepId } = route.params;
  const isFocused = useIsFocused();
  const { region } = useSelector(selectProfile);
  const entitlementStatus = useSelector(selectEntitlementStatus);
  const hasAnswers = useSelector((state) => Boolean(selectDocument(state, type)));
  const isUnlocked = entitlementStatus === 'active';
  const offeredTypes = [...new Set([type, ...PAID_DOCUMENT_TYPES])];

  // popTo replaces this screen when no wizard is below it.
  useEffect(() => {
    if (isUnlocked && isFocused) navigation.popTo('Wizard', { type, stepId });
  }, [isUnlocked, isFocused, navigation, type, stepId]);

  return (
    <Screen header={<StackHeader isDismissible title={t('title')} />} footer={<PurchaseFooter />}>
      {entitlementStatus === 'expired' && (
        <Notice icon="time" title={t('expired.title')} message={t('expired.message')} />
      )}
      <PaywallHero region={region}>
        {hasAnswers && (
          <Button
            variant="hero"
            isCompact
            label={t('readAnswers')}
            trailingIcon="arrow-forward"
            onPress={() => navigation.popTo('Wizard', { type, stepId: REVIEW_STEP_ID })}
          />
        )}
      </PaywallHero>
      <OfferList types={offeredTypes} region={region} />
      <SelfHelpFootnote />
    </Screen>
  );
}
