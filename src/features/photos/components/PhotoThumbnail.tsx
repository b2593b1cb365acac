import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { getBucketKey } from '../../../services/store/buckets';
import { Icon, Touchable } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { createStyles, radius } from '../../../theme';
import type { Photo } from '../../../types';
import { usePhotoSource } from '../hooks/usePhotoSource';

const PLACEHOLDER_ICONS = {
  loading: 'image-outline',
  notUploaded: 'image-outline',
  failed: 'cloud-offline-outline',
} as const;

interface PhotoThumbnailProps {
  photo: Photo;
  /** Without it, the thumbnail is as wide as its parent. */
  size?: number;
  /** The photos of the same partition that the viewer pages through. It includes photo. */
  gallery?: readonly Photo[];
}

/** A square button that opens photo in the viewer. */
export function PhotoThumbnail({
  photo,
  size,
  gallery = [photo],
}: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { source, handleImageError } = usePhotoSource(photo, 'thumbnail');
  const openViewer = () => {
    const photoIds = gallery.map(({ id }) => id);
    navigation.navigate('PhotoViewer', {
      partitionId: getBucketKey('photos', photo),
      photoIds,
      initialIndex: photoIds.indexOf(photo.id),
    });
  };
  return (
    <Touchable
      aria-label={t(photo.uploaded ? 'photos.label' : 'photos.pendingLabel', {
        time: formatDateTime(photo.taken_at),
      })}
      onPress={openViewer}
      style={[styles.tile, { width: size }]}
    >
      {source.status === 'ready' ? (
        <Image
          aria-hidden
          source={{ uri: source.uri }}
          resizeMethod="resize"
          onError={handleImageError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={PLACEHOLDER_ICONS[source.status]} size={24} />
      )}
      {!photo.uploaded && (
        <View style={styles.pendingMark}>
          <Icon name="cloud-upload-outline" size={14} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
  pendingMark: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.warningTint,
  },
}));
