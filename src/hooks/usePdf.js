import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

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

  return {
    pdf: isSettled ? result.pdf : undefined,
    hasFailed: isSettled && !result.pdf,
    reportFailure: () => setResult({ loadPdf }),
    retry: () => setResult(null),
  };
}
