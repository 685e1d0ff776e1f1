import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../utils/theme';
import { Container, containerStyle } from '../primitives/Container';
import { Page } from './Page';

/** A page that covers the tabs, with its main buttons at the bottom and above the keyboard. */
export function FooterPage({
  footer,
  width = 'form',
  children,
  ...page
}: ComponentProps<typeof Page> & { footer: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Page back width={width} {...page}>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + 32}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[containerStyle(width), tw`gap-4 pt-1`, { paddingBottom: 24 + (footer ? 0 : bottom) }]}
      >
        {children}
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
