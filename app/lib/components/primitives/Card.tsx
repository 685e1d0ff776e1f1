import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { type Tone, tw } from '../../utils/theme';

const LOOKS = {
  plain: 'bg-white border-chalk',
  tint: 'bg-tint border-tint',
  ok: 'bg-white border-chalk',
  idle: 'bg-idle-soft border-idle-band',
  warn: 'bg-warn-soft border-warn-band',
  alarm: 'bg-alarm-soft border-alarm-band',
};

export type CardTone = Tone | 'plain' | 'tint';

/** A card's look, for one that is itself a `Touchable`. */
export function cardStyle(tone: CardTone = 'plain'): ReturnType<typeof tw.style> {
  return tw`rounded-card border-2 p-4 ${LOOKS[tone]}`;
}

export function Card({ tone, style, ...props }: ViewProps & { tone?: CardTone }): ReactElement {
  return <View style={[cardStyle(tone), style]} {...props} />;
}
