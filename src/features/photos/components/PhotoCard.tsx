import type { ReactElement } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import type { Photo } from '@/src/domain/entities';

import { PhotoThumbnail, TileGrid } from './PhotoTiles';

type Props = { photos: readonly Photo[] };

export function PhotoCard({ photos }: Props): ReactElement | null {
  if (photos.length === 0) return null;
  return (
    <Card className="gap-2.5 p-4">
      <AppText role="heading" weight="semibold">
        Photos
      </AppText>
      <TileGrid>
        {photos.map((photo, index) => (
          <PhotoThumbnail key={photo.id} photos={photos} index={index} />
        ))}
      </TileGrid>
    </Card>
  );
}
