import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Stands opposite the title. */
  trailing?: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, trailing, onPress, style, children }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
