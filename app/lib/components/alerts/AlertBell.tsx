import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAlertCounts } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { CountBadge } from '../commons/Badge';
import { Icon } from '../primitives/Icon';

/** A bell with the number of alerts that need attention: red if any is critical, else amber. */
export function AlertBell({ size }: { size: number }): ReactElement {
  const { needsAttention, critical } = useAlertCounts();
  return (
    <View>
      <Icon glyph={Bell} colour="white" size={size} />
      {needsAttention > 0 && (
        <View style={tw`absolute -top-2.5 left-3 w-12 items-start`}>
          <View style={tw`rounded-full border border-white`}>
            <CountBadge count={needsAttention} ground={critical > 0 ? 'alarm' : 'warn'} />
          </View>
        </View>
      )}
    </View>
  );
}
