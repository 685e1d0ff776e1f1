import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { FormStatus } from '../../hooks/forms/useSchemaForm';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { Button } from '../commons/Button';
import { Logo } from '../commons/Logo';
import { Text } from '../primitives/Text';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs: the logo, a title and a form. */
export function AuthPage({ title, subtitle, children }: Props): ReactElement {
  return (
    <SafeAreaView style={tw`flex-1 bg-white`}>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`w-full max-w-110 grow justify-center gap-4 self-center px-5 py-6`}
      >
        <View style={tw`items-center gap-1 pb-2`}>
          <Logo size={64} />
          <Text variant="title" style={tw`mt-3 text-center`}>
            {title}
          </Text>
          <Text colour="moss" style={tw`text-center`}>
            {subtitle}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

/** The wide button that ends such a form, under the reason why it last failed. */
export function AuthSubmit({ form, label }: { form: FormStatus; label: string }): ReactElement {
  return (
    <>
      {form.failure && <Banner tone="alarm" title={form.failure} />}
      <Button label={label} busy={form.saving} onPress={form.submit} style={tw`mt-1`} />
    </>
  );
}
