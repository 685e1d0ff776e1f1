import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

interface Props {
  title: string;
  caption?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, caption, action, children }: Props): ReactElement {
  return (
    <View style={tw`gap-3 pt-2`}>
      <Row>
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="heading">{title}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        {action}
      </Row>
      {children}
    </View>
  );
}
