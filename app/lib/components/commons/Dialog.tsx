import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../utils/theme';
import { Text } from '../primitives/Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  actions?: ReactNode;
}

/** A centred dialog, open for as long as it is rendered. */
export function Dialog({ title, onClose, children, actions }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-scrim`}>
        <View
          style={[tw`flex-1 items-center justify-center px-5`, { paddingTop: top + 20, paddingBottom: bottom + 20 }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw`absolute inset-0`} />
          <View style={tw`w-full max-w-dialog shrink gap-3 rounded-card bg-white py-5`}>
            <Text variant="heading" style={tw`px-5 text-center`}>
              {title}
            </Text>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={tw`grow-0`}
              contentContainerStyle={tw`gap-3 px-5 py-1`}
            >
              {children}
            </ScrollView>
            {actions && <View style={tw`flex-row gap-3 px-5 pt-1`}>{actions}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
