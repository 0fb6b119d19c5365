import { Fragment, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { actions: readonly { icon: IconName; label: string; onPress(): void }[] };

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  pill: { boxShadow: '0 6px 16px rgba(14, 46, 135, 0.3)' },
});

/** Floats at the bottom of its parent. Content beneath needs FLOATING_PILL_CLEARANCE of padding. */
export function FloatingPill({ actions }: Props): ReactElement {
  return (
    <View className="absolute bottom-4 left-0 right-0 items-center" style={styles.container}>
      <View className="flex-row items-center rounded-full bg-primary px-1" style={styles.pill}>
        {actions.map(({ icon, label, onPress }, index) => (
          <Fragment key={label}>
            {index > 0 && <View className="h-6 w-px bg-on-primary opacity-30" />}
            <Pressable
              role="button"
              aria-label={label}
              onPress={() => onPress()}
              className="h-[52px] flex-row items-center gap-2 px-5 active:opacity-60"
            >
              <Icon name={icon} color="on-primary" />
              <AppText
                weight="semibold"
                color="on-primary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </Pressable>
          </Fragment>
        ))}
      </View>
    </View>
  );
}
