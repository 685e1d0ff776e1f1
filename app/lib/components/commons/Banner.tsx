import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Button } from './Button';

interface Props {
  tone: Tone;
  title: string;
  icon?: LucideIcon;
  /** Text under the title. */
  children?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** States a condition for as long as it lasts. */
export function Banner({ tone, title, icon = CircleAlert, children, action }: Props): ReactElement {
  const colour = tone === 'idle' ? 'slate' : tone;
  return (
    <View
      role={tone === 'alarm' ? 'alert' : 'status'}
      style={tw`flex-row gap-2.5 rounded-control border p-3 border-${tone} bg-${tone}-soft`}
    >
      <Icon glyph={icon} colour={colour} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label" colour={colour}>
          {title}
        </Text>
        {children ? (
          <Text variant="caption" colour="ink">
            {children}
          </Text>
        ) : null}
        {action && <Button compact variant="outline" style={tw`mt-2 self-start`} {...action} />}
      </View>
    </View>
  );
}
