import type { Photo } from '../../../types';
import { PhotoThumbnail } from './PhotoThumbnail';
import { TileGrid } from './TileGrid';

interface PhotoGridProps {
  photos: readonly Photo[];
  /** The photos that the viewer pages through. Defaults to photos. */
  gallery?: readonly Photo[];
  onAdd?(): void;
}

export function PhotoGrid({ photos, gallery = photos, onAdd }: PhotoGridProps) {
  return (
    <TileGrid onAdd={onAdd}>
      {photos.map(photo => (
        <PhotoThumbnail key={photo.id} photo={photo} gallery={gallery} />
      ))}
    </TileGrid>
  );
}
