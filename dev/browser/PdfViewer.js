import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** Stands in for react-native-pdf with PDF.js, which runs in a frame because Metro cannot bundle it. */
export function PdfViewer({ uri, label, scale, onLoad, onPageChange, onError }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source !== frameRef.current?.contentWindow) return;
      if (data.pageCount) onLoad(data.pageCount);
      if (data.pageNumber) onPageChange(data.pageNumber);
      if (data.errorMessage) onError(new Error(data.errorMessage));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onLoad, onPageChange, onError]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      src={`/pdf/viewer.html?${new URLSearchParams({ uri })}`}
      data-scale={scale}
      style={FRAME_STYLE}
    />
  );
}
