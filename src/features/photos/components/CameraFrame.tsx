import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CameraHandle, CameraViewProps } from '../../../services/device';
import { EmptyState, IconButton } from '../../../shared/components';
import { useDeviceServices } from '../../../shared/hooks';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { MediaFrame } from './MediaFrame';

interface CameraFrameProps {
  title: string;
  purpose: CameraViewProps['purpose'];
  cameraRef: Ref<CameraHandle>;
  /** Drawn over the live picture, such as a scan target. */
  overlay?: ReactNode;
  /** Reports whether cameraRef can capture. Keep its identity stable. */
  onReadyChange(isReady: boolean): void;
  onClose(): void;
  /** The controls below the picture. */
  children: ReactNode;
}

/** The live camera with its torch, or the reason why there is none. It fills its parent. */
export function CameraFrame({
  title,
  purpose,
  cameraRef,
  overlay,
  onReadyChange,
  onClose,
  children,
}: CameraFrameProps) {
  const { t } = useTranslation();
  const { CameraView } = useDeviceServices();
  const { permission, isForeground, openSettings } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleReady = useCallback(() => onReadyChange(true), [onReadyChange]);
  const handleError = useCallback(() => {
    setHasFailed(true);
    onReadyChange(false);
  }, [onReadyChange]);
  const isLive = permission === 'granted' && !hasFailed;
  const isDenied = permission === 'denied' || permission === 'blocked';

  return (
    <MediaFrame
      title={title}
      onClose={onClose}
      actions={
        isLive && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'accent' : 'text'}
            label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
    >
      {isLive ? (
        <View style={styles.picture}>
          <CameraView
            ref={cameraRef}
            purpose={purpose}
            isActive={isForeground}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={handleError}
          />
          {overlay}
        </View>
      ) : (
        <ScrollView contentContainerStyle={styles.message}>
          {isDenied && (
            <EmptyState
              icon="camera-outline"
              title={t('photos.cameraDenied.title')}
              message={t('photos.cameraDenied.message')}
              action={{
                label: t('photos.openSettings'),
                onPress: openSettings,
              }}
            />
          )}
          {(hasFailed || permission === 'unavailable') && (
            <EmptyState
              icon="camera-outline"
              tone="neutral"
              title={t('photos.cameraUnavailable.title')}
              message={t('photos.cameraUnavailable.message')}
              action={
                hasFailed
                  ? {
                      label: t('common.retry'),
                      onPress: () => setHasFailed(false),
                    }
                  : undefined
              }
            />
          )}
        </ScrollView>
      )}
      {children}
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
  message: { flexGrow: 1 },
});
