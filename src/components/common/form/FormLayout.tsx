import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast } from '@/src/lib/toasts';

import { ScreenLayout } from '../ScreenLayout';

type Props = {
  title: string;
  subtitle?: string;
  /** Laid out as a row that stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
};

/** Keeps the hint, error or suggestions beneath the focused input in view. */
const FOCUSED_INPUT_MARGIN = 72;

export function FormLayout({ title, subtitle, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // An earlier toast would cover the fields, and a pending Undo could conflict with this form's write.
  useEffect(() => dismissToast(), []);

  return (
    <ScreenLayout title={title} subtitle={subtitle} exitButton="close" background="surface">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        // An iOS number pad has no key that hides it.
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="border-t border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="flex-row items-center gap-3 px-4 py-2.5"
          >
            {footer}
          </View>
        </View>
      </KeyboardStickyView>
    </ScreenLayout>
  );
}
