import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type Props = {
  title: string;
  /** Follows the title in a quieter style: "Fill-up · Blue hatch". */
  subtitle?: string;
  exitButton?: keyof typeof EXIT_BUTTONS | 'none';
  headerActions?: ReactNode;
  background?: 'background' | 'surface';
  children: ReactNode;
};

/** The header and the top safe area. ScrollBody, FormLayout and the tab bar own the bottom one. */
export function ScreenLayout({
  title,
  subtitle,
  exitButton = 'back',
  headerActions,
  background = 'background',
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isRootScreen = exitButton === 'none';
  return (
    <View className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}>
      <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
        <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
          {!isRootScreen && (
            <IconButton {...EXIT_BUTTONS[exitButton]} size={26} onPress={navigation.goBack} />
          )}
          <AppText
            role="heading"
            variant={isRootScreen ? 'title' : 'body'}
            weight={isRootScreen ? 'bold' : 'semibold'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className={isRootScreen ? 'flex-1 px-2.5' : 'flex-1 pr-2.5'}
          >
            {title}
            {subtitle !== undefined && (
              <AppText
                variant="label"
                weight="medium"
                color="text-secondary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className="leading-[22px]"
              >
                {` · ${subtitle}`}
              </AppText>
            )}
          </AppText>
          {headerActions}
        </View>
      </View>
      {children}
    </View>
  );
}
