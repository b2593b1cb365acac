import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  type IconName,
} from '../../../shared/components';
import { spacing, type Tone } from '../../../theme';

interface IconCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A card headed by an icon tile, a title and a subtitle. */
export function IconCard({
  icon,
  tone,
  title,
  subtitle,
  action,
  children,
}: IconCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
