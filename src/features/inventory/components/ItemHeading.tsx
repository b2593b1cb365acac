import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { spacing, type TextVariant } from '../../../theme';
import type { Item } from '../../../types';
import { ItemTile } from './ItemTile';

interface ItemHeadingProps {
  item: Item;
  subtitle: string;
  titleVariant?: TextVariant;
  /** Stands at the right. */
  children?: ReactNode;
}

export function ItemHeading({
  item,
  subtitle,
  titleVariant = 'strong',
  children,
}: ItemHeadingProps) {
  return (
    <View style={styles.row}>
      <ItemTile item={item} />
      <View style={styles.text}>
        <AppText variant={titleVariant} numberOfLines={3}>
          {item.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {children ? <View style={styles.trailing}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '40%' },
});
