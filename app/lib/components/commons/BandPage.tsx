import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../utils/theme';
import { Container, type ContentWidth } from '../primitives/Container';
import { Text } from '../primitives/Text';
import { PageEnd } from './PageEnd';

interface Props {
  title: string;
  subtitle?: string;
  ground?: 'leaf' | 'pale';
  width?: ContentWidth;
  /** More of the band, from edge to edge. */
  band?: ReactNode;
  children: ReactNode;
}

/** A green header band over a rounded white sheet. They scroll as one. */
export function BandPage({ title, subtitle, ground = 'leaf', width, band, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[tw`flex-1 bg-${ground}`, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`grow`}>
        <Container width={width} style={tw`pt-6`}>
          <Text variant="title" colour="ink" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text colour="ink" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Container>
        {band}
        <View style={tw`mt-5 grow rounded-t-sheet bg-white`}>
          <Container width={width} style={tw`gap-3 pb-10 pt-4`}>
            {children}
            <PageEnd />
          </Container>
        </View>
      </ScrollView>
    </View>
  );
}
