import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectMonitor } from '../../redux/accountSlice';
import { loadNoticePreviews } from '../../redux/monitorThunks';

/** Returns `{notices, error, retryLoad}`. Both values are undefined while loading. */
export function useNoticePreviews() {
  const dispatch = useDispatch();
  // The monitor is refetched once an edited asset or beneficiary has reached the server.
  const monitor = useSelector(selectMonitor);
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadNoticePreviews()).then(
      (notices) => isCurrent && setResult({ notices }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, monitor, retryCount]);

  function retryLoad() {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryLoad };
}
