import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { IconButton, UnavailableScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { contentColumn, spacing } from '../../../theme';
import type { Photo } from '../../../types';
import { MediaFrame } from '../components/MediaFrame';
import { PhotoCaption } from '../components/PhotoCaption';
import { PhotoPager } from '../components/PhotoPager';
import { usePhotoViewer } from '../hooks/usePhotoViewer';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { photos, index, setIndex, canDelete, deletePhoto } = usePhotoViewer(
    route.params,
  );
  const pagerRef = useRef<FlatList<Photo>>(null);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const photo = photos.at(index);
  if (!photo) {
    return <UnavailableScreen title={t('photos.title')} />;
  }
  const isZoomed = zoomedId === photo.id;
  const showPage = (pageIndex: number) => {
    setZoomedId(null);
    pagerRef.current?.scrollToIndex({ index: pageIndex });
  };
  return (
    <MediaFrame
      title={t('photos.position', {
        position: index + 1,
        total: photos.length,
      })}
      onClose={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setZoomedId(isZoomed ? null : photo.id)}
          />
          {canDelete(photo) && (
            <IconButton
              icon="trash-outline"
              label={t('photos.delete')}
              onPress={() => deletePhoto(photo)}
            />
          )}
        </>
      }
    >
      <PhotoPager
        ref={pagerRef}
        photos={photos}
        index={index}
        isZoomed={isZoomed}
        onIndexChange={setIndex}
      />
      <View style={styles.footer}>
        <IconButton
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => showPage(index - 1)}
        />
        <PhotoCaption photo={photo} />
        <IconButton
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => showPage(index + 1)}
        />
      </View>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 88,
    paddingHorizontal: spacing.xs,
  },
});
