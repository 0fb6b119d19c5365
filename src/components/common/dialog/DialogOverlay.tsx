import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = { onDismiss(): void; children: ReactNode };

const ENTERING_ANIMATION = FadeIn.duration(140);

/** The backdrop. It centres the dialog above the keyboard and handles every way to dismiss it. */
export function DialogOverlay({ onDismiss, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        className="absolute inset-0 bg-black/50"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View
          className="items-center justify-center p-4"
          style={[styles.passThrough, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
