import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { SPACING } from '../constants/theme';

const FIT_WIDTH = 0;
const MAX_SCALE = 4;

/**
 * Shows the local PDF at `uri`, with pinch and double-tap zoom. At `scale` 1 a page fills the
 * width. It calls `onLoad(pageCount)` and `onPageChange(pageNumber)`.
 */
export function PdfViewer({ uri, label, scale, onLoad, onPageChange, onError }) {
  return (
    <Pdf
      source={{ uri }}
      accessibilityLabel={label}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={scale}
      maxScale={MAX_SCALE}
      spacing={SPACING.md}
      renderActivityIndicator={() => null}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
