import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../components/primitives/Text';
import { Touchable } from '../components/primitives/Touchable';
import { useAlertsLabel } from '../hooks/alerts/useAttention';
import { COLOURS, tw } from '../utils/theme';

/** The forest bar. The current tab's icon sits in a raised circle. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  // Asked here, since as an option of its tab it would redraw the whole navigator with each new alert.
  const alertsLabel = useAlertsLabel();
  return (
    <View style={[tw`bg-forest`, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Main" style={tw`w-full max-w-form flex-row self-center px-2`}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          function open(): void {
            // A stack inside the tab hears this, and returns to its first screen on a second press.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!focused) navigation.navigate(route.name);
          }
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name === 'Alerts' ? alertsLabel : title}
              aria-selected={focused}
              onPress={open}
              style={tw`min-h-16 flex-1 flex-col-reverse items-center gap-0.5 pb-2`}
            >
              <Text variant="badge" colour="white" maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <View
                style={tw`items-center justify-center ${focused ? '-mt-4.5 h-14 w-14 rounded-full border-2 border-white bg-forest' : 'h-8'}`}
              >
                {tabBarIcon?.({ focused, color: COLOURS.white, size: focused ? 24 : 22 })}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
