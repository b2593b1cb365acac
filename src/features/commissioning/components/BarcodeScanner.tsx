import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { contentColumn, createStyles, radius, spacing } from '../../../theme';
import { CameraFrame } from '../../photos';
import { useBarcodeScanner } from '../hooks/useBarcodeScanner';

interface BarcodeScannerProps {
  title: string;
  /** Scanning waits for a returned promise. */
  onScan(text: string): unknown;
  onClose(): void;
  /** Results and buttons, below the picture. */
  children?: ReactNode;
}

/** The camera with a target. It fills its parent, and scans while it is mounted. */
export function BarcodeScanner({
  title,
  onScan,
  onClose,
  children,
}: BarcodeScannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cameraRef, setIsReady, isFailing } = useBarcodeScanner(onScan);
  const overlay = (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.target}>
        <View style={styles.centerLine} />
      </View>
      <View style={styles.hint}>
        <AppText variant="label" color="onMedia" align="center">
          {t(
            isFailing
              ? 'commissioning.scanner.failed'
              : 'commissioning.scanner.hint',
          )}
        </AppText>
      </View>
    </View>
  );
  return (
    <CameraFrame
      title={title}
      purpose="scan"
      cameraRef={cameraRef}
      overlay={overlay}
      onReadyChange={setIsReady}
      onClose={onClose}
    >
      <View style={styles.controls}>{children}</View>
    </CameraFrame>
  );
}

const useStyles = createStyles(colors => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  target: {
    justifyContent: 'center',
    width: '82%',
    maxWidth: 480,
    height: '50%',
    maxHeight: 260,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.dialog,
  },
  centerLine: { height: 2, margin: spacing.lg, backgroundColor: colors.accent },
  hint: {
    position: 'absolute',
    top: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.media,
  },
  controls: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
}));
