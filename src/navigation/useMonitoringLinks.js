import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '../hooks/useServices';

// The server's check-in pages link to this URL.
const MONITORING_URL = 'heirwell://monitoring';

/** Opens Monitoring for a tapped reminder or a link, including one that launched the app. */
export function useMonitoringLinks() {
  const navigation = useNavigation();
  const { links, push } = useServices();
  const openMonitoring = useCallback(
    () => navigation.navigate('Monitoring', undefined, { pop: true }),
    [navigation],
  );

  useEffect(() => push.onTap(openMonitoring), [openMonitoring, push]);

  useEffect(
    () => links.onOpen((url) => url === MONITORING_URL && openMonitoring()),
    [links, openMonitoring],
  );
}
