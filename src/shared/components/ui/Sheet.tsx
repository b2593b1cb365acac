import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createStyles, radius, spacing } from '../../../theme';
import { LoadingBoundary } from '../layout/LoadingBoundary';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const MAX_HEIGHT_RATIO = 0.7;
const SLIDE_DISTANCE = 120;

interface SheetProps {
  title: string;
  /** Takes the greatest height, which a list inside needs. */
  isTall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. Its children render in a portal, outside the screen's contexts. */
export function Sheet({ title, isTall, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  const size = {
    maxHeight,
    height: isTall ? maxHeight : undefined,
    marginTop: top,
    paddingBottom: bottom + spacing.sm,
  };
  return (
    <Overlay alignment="bottom" onDismiss={onClose}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, size, { transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <LoadingBoundary>{children}</LoadingBoundary>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
}));
