import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '../../../shared/components';
import { ColorsContext, darkColors, spacing } from '../../../theme';

interface MediaFrameProps {
  title: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The black full-screen frame of the camera and the viewer. Its children use the dark theme. */
export function MediaFrame({
  title,
  actions,
  onClose,
  children,
}: MediaFrameProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ColorsContext value={darkColors}>
      <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
        <StatusBar barStyle="light-content" />
        <View style={styles.titleBar}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="cardTitle"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: darkColors.media },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingRight: spacing.md },
});
