import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components';
import { useOwnerPhotos } from '../hooks/useOwnerPhotos';
import type { PhotoOwner } from '../utils/photoOwners';
import { AddPhotosCamera } from './AddPhotosCamera';
import { PhotoGrid } from './PhotoGrid';

interface PhotoSectionProps {
  owner: PhotoOwner;
  canAdd: boolean;
}

/** The photos of owner. With none to show or add, it renders nothing. */
export function PhotoSection({ owner, canAdd }: PhotoSectionProps) {
  const { t } = useTranslation();
  const photos = useOwnerPhotos(owner);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  if (photos.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section title={t('photos.title')}>
      <PhotoGrid
        photos={photos}
        onAdd={canAdd ? () => setIsCameraOpen(true) : undefined}
      />
      {isCameraOpen && (
        <AddPhotosCamera owner={owner} onClose={() => setIsCameraOpen(false)} />
      )}
    </Section>
  );
}
