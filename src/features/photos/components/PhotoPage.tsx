import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { EmptyState } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useColors } from '../../../theme';
import type { Photo } from '../../../types';
import { usePhotoSource } from '../hooks/usePhotoSource';

const ZOOM_SCALE = 3;

export interface PageSize {
  width: number;
  height: number;
}

interface PhotoPageProps {
  photo: Photo;
  size: PageSize;
  isZoomed: boolean;
}

/** One page of the viewer. It shows the cached thumbnail for as long as the full image is not on this phone. */
export function PhotoPage({ photo, size, isZoomed }: PhotoPageProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDateTime } = useFormatter();
  const fullImage = usePhotoSource(photo);
  const thumbnail = usePhotoSource(photo, 'thumbnail');
  const { source, retryLoad, handleImageError } =
    [fullImage, thumbnail].find(image => image.source.status === 'ready') ??
    fullImage;

  if (source.status !== 'ready') {
    return (
      <View style={[size, styles.placeholder]}>
        {source.status === 'loading' && (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.onMedia}
          />
        )}
        {source.status === 'notUploaded' && (
          <EmptyState
            icon="cloud-upload-outline"
            tone="warning"
            title={t('photos.notUploaded.title')}
            message={t('photos.notUploaded.message')}
          />
        )}
        {source.status === 'failed' && (
          <EmptyState
            icon="cloud-offline-outline"
            tone="neutral"
            title={t('photos.loadFailed.title')}
            message={t('photos.loadFailed.message')}
            action={{ label: t('common.retry'), onPress: retryLoad }}
          />
        )}
      </View>
    );
  }

  const scale = isZoomed ? ZOOM_SCALE : 1;
  const width = size.width * scale;
  const height = size.height * scale;
  const image = (
    <Image
      accessible
      aria-label={t('photos.label', { time: formatDateTime(photo.taken_at) })}
      source={{ uri: source.uri }}
      onError={handleImageError}
      resizeMode="contain"
      style={{ width, height }}
    />
  );
  return isZoomed ? <PanArea size={size}>{image}</PanArea> : image;
}

interface PanAreaProps {
  size: PageSize;
  children: ReactNode;
}

/** Scrolls a zoomed image in both directions, starting at its centre. */
function PanArea({ size, children }: PanAreaProps) {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const x = (size.width * (ZOOM_SCALE - 1)) / 2;
  const y = (size.height * (ZOOM_SCALE - 1)) / 2;
  return (
    <ScrollView
      ref={verticalRef}
      nestedScrollEnabled
      onContentSizeChange={() =>
        verticalRef.current?.scrollTo({ y, animated: false })
      }
      style={size}
    >
      <ScrollView
        ref={horizontalRef}
        horizontal
        nestedScrollEnabled
        onContentSizeChange={() =>
          horizontalRef.current?.scrollTo({ x, animated: false })
        }
      >
        {children}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ placeholder: { justifyContent: 'center' } });
