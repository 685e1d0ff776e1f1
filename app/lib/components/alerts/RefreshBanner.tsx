import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AlertList } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';

/** For a list that is shown though its last call failed. Offline, the strip at the top already says so. */
export function RefreshBanner({ list: { data, error, refetch } }: { list: AlertList }): ReactElement | null {
  const offline = useIsOffline();
  if (offline || !data || !error) return null;
  return (
    <View style={tw`pb-2.5`}>
      <Banner tone="idle" icon={CloudOff} title="Alerts may be missing" action={{ label: 'Retry', onPress: refetch }}>
        {error.message}
      </Banner>
    </View>
  );
}
