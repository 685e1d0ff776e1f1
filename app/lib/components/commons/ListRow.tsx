import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Goes under the detail. */
  children?: ReactNode;
}

export function ListRow({ title, detail, icon, trailing, danger, disabled, onPress, children }: Props): ReactElement {
  const style = tw`min-h-14 flex-row items-center gap-3 py-2.5`;
  const content = (
    <>
      {icon && <Icon glyph={icon} colour={danger ? 'alarm' : 'forest'} />}
      <View style={tw`flex-1`}>
        <Text variant="strong" colour={danger ? 'alarm' : 'ink'}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={style}>
      {content}
      <Icon glyph={ChevronRight} colour="moss" />
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={tw`py-0.5`}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && tw`border-t border-chalk`}>{row}</View>
      ))}
    </Card>
  );
}
