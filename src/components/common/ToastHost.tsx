import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FLOATING_PILL_CLEARANCE, TAB_BAR_HEIGHT } from '@/src/constants/layout';
import { THEME_COLORS } from '@/src/constants/theme';

import { AppText } from './AppText';

function renderToast(toast: ToastConfigParams<unknown>): ReactElement {
  const hasUndo = toast.type === 'undo';
  const isError = toast.type === 'error';
  return (
    <View
      aria-hidden={!toast.isVisible}
      // A toast without an action must not block the control beneath it.
      style={{ pointerEvents: hasUndo && toast.isVisible ? 'auto' : 'none' }}
      className="min-h-12 max-w-[92%] flex-row items-center gap-2.5 rounded-3xl bg-toast pl-4 pr-5"
    >
      {/* The pill is dark in both themes, so its icon takes the dark theme's colours. */}
      <Ionicons
        aria-hidden
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? THEME_COLORS.dark.danger : THEME_COLORS.dark.success}
        size={22}
      />
      <View className="shrink py-2.5">
        <AppText variant="label" weight="semibold" color="on-dark">
          {toast.text1}
        </AppText>
        {toast.text2 !== undefined && (
          <AppText variant="caption" color="on-dark">
            {toast.text2}
          </AppText>
        )}
      </View>
      {hasUndo && (
        <Pressable
          role="button"
          aria-label="Undo"
          disabled={!toast.isVisible}
          onPress={toast.onPress}
          className="-mr-5 min-h-12 justify-center pl-2 pr-5 active:opacity-60"
        >
          <AppText variant="label" weight="bold" color="on-dark" className="underline">
            Undo
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast, undo: renderToast };

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Clips the hidden toast, which the library parks beyond the screen's edge.
    <View className="absolute inset-0 overflow-hidden" style={styles.container}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        topOffset={insets.top + 4}
        bottomOffset={insets.bottom + TAB_BAR_HEIGHT + FLOATING_PILL_CLEARANCE}
      />
    </View>
  );
}
