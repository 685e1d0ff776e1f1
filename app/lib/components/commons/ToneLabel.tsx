import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { type Tone, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  ok: CircleCheck,
  warn: TriangleAlert,
  alarm: OctagonAlert,
  idle: Clock,
};

/** A state as an icon and words, so that colour is never the only sign. */
export const ToneLabel = memo(function ToneLabel({
  tone,
  text,
  icon,
}: {
  tone: Tone;
  text: string;
  icon?: LucideIcon;
}) {
  return (
    <Row style={tw`shrink gap-1`}>
      <Icon glyph={icon ?? TONE_ICONS[tone]} colour={tone} size={14} />
      <Text variant="badge" colour={tone} style={tw`shrink text-[13px] leading-[18px]`}>
        {text}
      </Text>
    </Row>
  );
});
