import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../utils/theme';
import { Container, containerStyle, type ContentWidth } from '../primitives/Container';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';
import { PageEnd } from './PageEnd';

const LONG_TITLE = 22;

interface Props {
  title: string;
  back?: boolean;
  /** An icon button at the right of the title. */
  action?: ReactNode;
  width?: ContentWidth;
  /** Stays under the title while the body scrolls. */
  toolbar?: ReactNode;
  /** A `PageBody`, a list, or anything else that scrolls by itself. */
  children: ReactNode;
}

/** A white page under a centred title. */
export function Page({ title, back, action, width, toolbar, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[tw`flex-1 bg-white`, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Container width={width} style={tw`min-h-15 flex-row items-center gap-1 px-2 py-1`}>
        <View style={tw`w-11`}>{back && <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />}</View>
        <Text
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[tw`flex-1 text-center`, title.length > LONG_TITLE && tw`text-[17px] leading-[22px]`]}
        >
          {title}
        </Text>
        <View style={tw`w-11`}>{action}</View>
      </Container>
      {toolbar && (
        <Container width={width} style={tw`gap-1.5 pb-2`}>
          {toolbar}
        </Container>
      )}
      {children}
    </View>
  );
}

/** Scrolling content, clear of the home bar and of the tab bar's raised circle. */
export function PageBody({ width, children }: { width?: ContentWidth; children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[containerStyle(width), tw`gap-3 pt-1`, { paddingBottom: bottom + 36 }]}
    >
      {children}
      <PageEnd />
    </ScrollView>
  );
}
