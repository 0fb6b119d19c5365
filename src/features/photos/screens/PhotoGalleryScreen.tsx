import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/common/AppText';
import { IconButton } from '@/src/components/common/IconButton';
import type { RootScreenProps } from '@/src/navigation/routes';

import { PhotoPager } from '../components/PhotoPager';
import { ThumbnailStrip } from '../components/ThumbnailStrip';

type Props = RootScreenProps<'PhotoGallery'>;

export function PhotoGalleryScreen({ navigation, route }: Props): ReactElement {
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 justify-between bg-black" onAccessibilityEscape={navigation.goBack}>
      <StatusBar style="light" />
      <PhotoPager
        photos={photos}
        index={index}
        viewport={{ width, height }}
        onIndexChange={setIndex}
      />
      <View className="bg-black/60" style={{ paddingTop: insets.top }}>
        <View className="min-h-[52px] flex-row items-center px-1.5">
          <IconButton
            icon="close"
            label="Close"
            size={26}
            color="on-dark"
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            aria-live="polite"
            weight="semibold"
            color="on-dark"
            isTabular
            className="mr-11 flex-1 text-center"
          >
            {`${index + 1} of ${photos.length}`}
          </AppText>
        </View>
      </View>
      {photos.length > 1 && (
        <View className="bg-black/60" style={{ paddingBottom: insets.bottom }}>
          <ThumbnailStrip photos={photos} selectedIndex={index} onSelect={setIndex} />
        </View>
      )}
    </View>
  );
}
