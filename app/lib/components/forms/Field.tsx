import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Text } from '../primitives/Text';

export interface FieldText {
  label: string;
  hint?: string;
  /** Worth a second look, though it can be saved. */
  caution?: string;
  error?: string;
}

/** What stands under a control: its error, or else its caution, or else its hint. */
export function FieldNote({ hint, caution, error }: Omit<FieldText, 'label'>): ReactElement | null {
  const warning = error || caution;
  if (!warning) return hint ? <Text variant="caption">{hint}</Text> : null;
  return (
    <Text role="alert" variant="caption" colour={error ? 'alarm' : 'warn'}>
      {warning}
    </Text>
  );
}

/** A label over a control, with its note beneath. */
export function Field({ label, children, ...note }: FieldText & { children: ReactNode }): ReactElement {
  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote {...note} />
    </View>
  );
}

export function outlineStyle(error: string | undefined, focused = false): ReturnType<typeof tw.style> {
  const border = error ? 'border-alarm' : focused ? 'border-forest' : 'border-edge';
  return tw`min-h-12 flex-row items-center rounded-control bg-white ${border} ${error || focused ? 'border-2' : 'border p-px'}`;
}

/** Fields side by side, in equal widths. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`flex-1`}>{first}</View>
      <View style={tw`flex-1`}>{second}</View>
    </View>
  );
}
