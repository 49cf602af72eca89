import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { layout } from '../styles/layout';
import { createThemedStyles } from '../styles/theming';
import { StackHeader } from './Header';
import { PageIllustration } from './PageIllustration';
import { Screen } from './Screen';
import { Button, IconButton, IconTile, Spinner, StateCard, Text } from './ui';

const ZOOMED_SCALE = 2;

// The button is the alternative to pinching for someone who cannot pinch.
function ZoomablePages(viewerProps) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { PdfViewer } = useServices();
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={styles.pages}>
      <PdfViewer scale={isZoomed ? ZOOMED_SCALE : 1} {...viewerProps} />
      <IconButton
        icon={isZoomed ? 'contract' : 'expand'}
        label={isZoomed ? t('pdf.zoomOut') : t('pdf.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </View>
  );
}

function LoadingState() {
  const { t } = useTranslation('documents');
  return (
    <View style={[layout.fill, layout.center, layout.formStack, layout.gutter]}>
      <PageIllustration width={96} />
      <View style={layout.row}>
        <Spinner />
        <Text color="secondaryText" style={layout.shrink}>
          {t('pdf.loading')}
        </Text>
      </View>
    </View>
  );
}

function FailedState({ onRetry }) {
  const { t } = useTranslation('documents');
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <StateCard
        illustration={<IconTile icon="alert-circle" tone="danger" isLarge />}
        title={t('pdf.failedTitle')}
        message={t('pdf.failedMessage')}
      >
        <Button label={t('common:retry')} icon="refresh" onPress={onRetry} />
      </StateCard>
    </ScrollView>
  );
}

/** A screen that shows the pages of `pdfState`, the result of usePdf, below an optional `notice`. */
export function PdfScreen({ title, badge, notice, footer, pdfState }) {
  const { t } = useTranslation('documents');
  const { pdf, hasFailed, reportFailure, retry } = pdfState;
  const [position, setPosition] = useState({});
  const subtitle = pdf && position.uri === pdf.uri ? t('pdf.page', position) : null;

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={title} subtitle={subtitle} trailing={badge} />}
      footer={footer}
    >
      {notice ? <View style={layout.gutter}>{notice}</View> : null}
      {hasFailed && <FailedState onRetry={retry} />}
      {!hasFailed && !pdf && <LoadingState />}
      {pdf && (
        <ZoomablePages
          key={pdf.uri}
          uri={pdf.uri}
          label={t('pdf.label', { title })}
          onLoad={(pageCount) => setPosition({ uri: pdf.uri, pageNumber: 1, pageCount })}
          onPageChange={(pageNumber) => setPosition((current) => ({ ...current, pageNumber }))}
          onError={reportFailure}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pages: { flex: 1, marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  zoomButton: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.md,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
}));
