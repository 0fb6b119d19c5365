import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/src/components/common/Icon';
import { IconTile } from '@/src/components/common/IconTile';

import { PhotoImage } from './PhotoImage';

type Props = { photoId: string | null; icon: IconName };

/** The photo covers the icon, which stays visible while it loads and when its file is missing. */
export function VehicleThumbnail({ photoId, icon }: Props): ReactElement {
  return (
    <View className="overflow-hidden rounded-[10px]">
      <IconTile icon={icon} size="large" />
      {photoId !== null && <PhotoImage key={photoId} photoId={photoId} placeholder={null} />}
    </View>
  );
}
