import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { CameraHandle } from '../../../services/device';
import {
  AppText,
  Button,
  IconButton,
  Overlay,
  Touchable,
} from '../../../shared/components';
import { useSingleFlight } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';
import { contentColumn, createStyles, radius, spacing } from '../../../theme';
import { usePhotoLibrary } from '../hooks/usePhotoLibrary';
import { CameraFrame } from './CameraFrame';

export interface PhotoCameraProps {
  /** What to photograph. */
  title?: string;
  /** Receives temporary image URIs, and returns whether they were kept. */
  onAdd(uris: string[]): boolean | Promise<boolean>;
  onClose(): void;
}

/** A full-screen camera for several shots in a row, with the photo library. It is open while it is mounted. */
export function PhotoCamera({ title, onAdd, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickPhotos = usePhotoLibrary();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [addedUris, setAddedUris] = useState<string[]>([]);

  const shutter = useSingleFlight(async () => {
    const uri = await cameraRef.current?.capturePhoto().catch(() => undefined);
    if (!uri) {
      showToast('error', t('photos.captureFailed'));
    } else if (await onAdd([uri])) {
      setAddedUris(uris => [...uris, uri]);
    }
  });
  const addFromLibrary = async () => {
    const uris = await pickPhotos();
    if (uris.length > 0 && (await onAdd(uris))) {
      onClose();
    }
  };

  const lastShot = addedUris.length > 0 && (
    <View accessible role="status" aria-live="polite" style={styles.lastShot}>
      <Image
        aria-hidden
        source={{ uri: addedUris.at(-1) }}
        resizeMethod="resize"
        style={styles.lastShotImage}
      />
      <AppText variant="label" color="onMedia">
        {t('photos.added', { count: addedUris.length })}
      </AppText>
    </View>
  );
  return (
    <Overlay alignment="center" onDismiss={onClose}>
      <CameraFrame
        title={title ?? t('photos.add')}
        purpose="photo"
        cameraRef={cameraRef}
        overlay={lastShot}
        onReadyChange={setIsReady}
        onClose={onClose}
      >
        <View style={styles.controls}>
          <View style={styles.start}>
            <IconButton
              icon="images-outline"
              size={28}
              label={t('photos.library')}
              onPress={addFromLibrary}
            />
          </View>
          <Touchable
            aria-label={t('photos.take')}
            disabled={!isReady || shutter.isRunning}
            onPress={shutter.run}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
          <View style={styles.end}>
            <Button
              variant={addedUris.length > 0 ? 'primary' : 'text'}
              label={t('common.done')}
              disabled={shutter.isRunning}
              onPress={onClose}
            />
          </View>
        </View>
      </CameraFrame>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  controls: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radius.pill,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.onMedia,
  },
  lastShot: {
    position: 'absolute',
    bottom: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.media,
  },
  lastShotImage: { width: 44, height: 44, borderRadius: radius.control },
}));
