import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { createContext, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeepNotesAbove } from '../../hooks/useFooterHeight';
import { tw } from '../../utils/theme';
import { Container, containerStyle } from '../primitives/Container';
import { Page } from './Page';
import { PageEnd } from './PageEnd';

/** Room for whatever stands over a view that is scrolled to, such as its section's title. */
const HEADROOM = 56;

/** Scrolls the page to a view inside it. */
export const ScrollIntoView = createContext<(view: View | null) => void>(() => {});

/** A page that covers the tabs, with its main buttons at the bottom and above the keyboard. */
export function FooterPage({
  footer,
  width = 'form',
  children,
  ...page
}: ComponentProps<typeof Page> & { footer: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useKeepNotesAbove(footer ? footerHeight : 0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  function scrollIntoView(view: View | null): void {
    if (!content.current) return;
    view?.measureLayout(content.current, (_, top) => scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }));
  }

  return (
    <Page back width={width} {...page}>
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={0}
        bottomOffset={footerHeight + 32}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[containerStyle(width), tw`pt-1`, { paddingBottom: 24 + (footer ? 0 : bottom) }]}
      >
        <View ref={content} collapsable={false} style={tw`gap-4`}>
          <ScrollIntoView value={scrollIntoView}>{children}</ScrollIntoView>
        </View>
        <PageEnd />
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[tw`border-t border-line bg-white`, { paddingBottom: bottom }]}>
            <Container
              width={width}
              style={tw`gap-2 py-3`}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Container>
          </View>
        </KeyboardStickyView>
      ) : null}
    </Page>
  );
}
