import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePushStatus } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';

export function PushBanner(): ReactElement | null {
  const { state, openSystemSettings } = usePushStatus();
  if (state !== 'denied') return null;
  return (
    <View style={tw`pb-2.5`}>
      <Banner
        tone="warn"
        icon={BellOff}
        title="Notifications are off"
        action={{ label: 'Open system settings', onPress: openSystemSettings }}
      >
        This phone will stay silent about alerts while the app is closed.
      </Banner>
    </View>
  );
}
