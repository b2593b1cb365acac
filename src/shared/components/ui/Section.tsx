import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';

interface SectionProps {
  title: string;
  titleColor?: ColorName;
  action?: Action;
  children?: ReactNode;
}

export function Section({
  title,
  titleColor = 'secondaryText',
  action,
  children,
}: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <AppText
          role="heading"
          variant="caption"
          color={titleColor}
          style={styles.title}
        >
          {title}
        </AppText>
        {action && <Button variant="text" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  headerWithAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  title: {
    flex: 1,
    paddingLeft: 2,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
