import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Notice, showToast } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../locales/i18n';
import {
  selectHasPendingPurchase,
  selectPrice,
  selectProductStatus,
} from '../../redux/billingSlice';
import { loadProduct, purchaseProduct, redeemPendingPurchase } from '../../redux/billingThunks';

function FooterNotice(props) {
  useAnnouncement(props.message);
  return <Notice {...props} />;
}

/** An optional `notice`, the main button, which takes the other props, and Restore purchases. */
function FooterLayout({ notice, ...buttonProps }) {
  const { t } = useTranslation('paywall');
  const [restorePurchases, isRestoring] = useRestorePurchases();
  return (
    <>
      {notice && <FooterNotice {...notice} />}
      <View>
        <Button disabled={isRestoring} {...buttonProps} />
        <Button
          variant="link"
          isCompact
          label={t('restore')}
          disabled={buttonProps.isLoading}
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
      </View>
    </>
  );
}

function RetryFooter({ notice, createThunk }) {
  const { t } = useTranslation('paywall');
  const dispatch = useDispatch();
  const [retryRequest, isRetrying] = useAsyncAction(() => dispatch(createThunk()));
  return (
    <FooterLayout
      notice={notice}
      label={t('common:retry')}
      isLoading={isRetrying}
      onPress={retryRequest}
    />
  );
}

export function PurchaseFooter() {
  const { t } = useTranslation('paywall');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const price = useSelector(selectPrice);
  const productStatus = useSelector(selectProductStatus);
  const hasPendingPurchase = useSelector(selectHasPendingPurchase);
  const [resultNotice, setResultNotice] = useState(null);

  const createNotice = (name, tone, icon) => ({
    tone,
    icon,
    title: t(`notice.${name}.title`),
    message: t(`notice.${name}.message`),
  });

  const [startPurchase, isPurchasing] = useAsyncAction(
    async () => {
      setResultNotice(null);
      const status = await dispatch(purchaseProduct());
      if (status === 'purchased') {
        haptics.playSuccess();
        showToast(t('purchased'));
      } else {
        setResultNotice(createNotice(status, status === 'failed' ? 'danger' : 'neutral'));
      }
    },
    (error) => setResultNotice({ tone: 'danger', message: getErrorMessage(error) }),
  );

  if (hasPendingPurchase && !isPurchasing) {
    const notice = createNotice('pending', 'accent', 'shield-checkmark');
    return <RetryFooter notice={notice} createThunk={redeemPendingPurchase} />;
  }
  if (productStatus === 'failed') {
    const notice = createNotice('storeUnreachable', 'warning', 'cloud-offline');
    return <RetryFooter notice={notice} createThunk={loadProduct} />;
  }
  if (productStatus === 'unavailable') {
    return (
      <FooterLayout
        notice={createNotice('unavailable', 'accent', 'storefront')}
        label={t('backToPlan')}
        onPress={() => navigation.goBack()}
      />
    );
  }
  return (
    <FooterLayout
      notice={resultNotice}
      label={price ? t('purchase', { price }) : t('loadingPrice')}
      icon="lock-open"
      isLoading={!price || isPurchasing}
      onPress={startPurchase}
    />
  );
}
