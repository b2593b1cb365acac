import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
import {
  createStyles,
  radius,
  spacing,
  WIDE_LAYOUT_WIDTH,
} from '../../../theme';

interface TileGridProps {
  /** Ends the grid with an Add photo tile. */
  onAdd?(): void;
  children: ReactNode;
}

export function useGridColumnCount(): number {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH ? 5 : 3;
}

/** Lays square tiles out in rows of equal columns. */
export function TileGrid({ onAdd, children }: TileGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellStyle = [
    styles.cell,
    { width: `${Math.floor(10_000 / useGridColumnCount()) / 100}%` as const },
  ];
  return (
    <View style={styles.grid}>
      {Children.map(children, tile => (
        <View style={cellStyle}>{tile}</View>
      ))}
      {onAdd && (
        <View style={cellStyle}>
          <Touchable
            aria-label={t('photos.add')}
            onPress={onAdd}
            style={styles.addTile}
          >
            <Icon name="camera-outline" size={26} color="primary" />
            <AppText variant="caption" color="primary" align="center">
              {t('photos.add')}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  addTile: {
    alignItems: 'center',
    gap: spacing.xs,
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
