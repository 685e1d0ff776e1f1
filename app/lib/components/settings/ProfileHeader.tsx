import type { Me, Role } from '@biogas/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROLE_WORDS } from '../../utils/members';
import { tw } from '../../utils/theme';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

function initials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map(([first]) => first?.toUpperCase()).join('');
}

export function ProfileHeader({ user, role }: { user: Me['user']; role: Role }): ReactElement {
  return (
    <Row style={tw`gap-4 pt-2`}>
      <View aria-hidden style={tw`h-18 w-18 items-center justify-center rounded-card border-2 border-forest bg-tint`}>
        <Text variant="value" maxFontSizeMultiplier={1}>
          {initials(user.name)}
        </Text>
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="heading" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {user.email}
        </Text>
        <Text variant="label">{ROLE_WORDS[role].label}</Text>
      </View>
    </Row>
  );
}
