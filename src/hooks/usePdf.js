import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { discardCorruptPdf } from '../redux/documentThunks';

/**
 * Dispatches `loadPdf`, a memoized thunk that resolves to `{uri, bytes}`, whenever it changes.
 * Returns `{pdf, hasFailed, reportFailure, retry}`; while loading, neither of the first two is set.
 */
export function usePdf(loadPdf) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const isSettled = result?.loadPdf === loadPdf;

  useEffect(() => {
    if (isSettled) return undefined;
    let isCurrent = true;
    dispatch(loadPdf).then(
      (pdf) => isCurrent && setResult({ loadPdf, pdf }),
      () => isCurrent && setResult({ loadPdf }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, loadPdf, isSettled]);

  const pdf = isSettled ? result.pdf : undefined;

  function reportFailure() {
    if (pdf?.fileKey) dispatch(discardCorruptPdf(pdf.fileKey));
    setResult({ loadPdf });
  }

  return { pdf, hasFailed: isSettled && !pdf, reportFailure, retry: () => setResult(null) };
}
