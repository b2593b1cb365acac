import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { splitIntoChunks } from '../../../domain/collections';
import {
  AppText,
  Columns,
  IconTile,
  LoadingBoundary,
  Touchable,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { createStyles, radius, spacing } from '../../../theme';
import { useWidthClass } from '../hooks/useWidthClass';
import { TILES, type TileName } from '../utils/tiles';

interface TileGridProps {
  tileNames: TileName[];
}

export function TileGrid({ tileNames }: TileGridProps) {
  const { t } = useTranslation();
  const columnCount = useWidthClass() === 'wide' ? 4 : 2;
  return splitIntoChunks(tileNames, columnCount).map(rowNames => (
    <Columns key={rowNames[0]}>
      {rowNames.map(name => (
        <LoadingBoundary
          key={name}
          fallback={<Tile name={name} figure="–" />}
          renderFailure={retry => (
            <Tile name={name} figure={t('common.retry')} onRetry={retry} />
          )}
        >
          <CountTile name={name} />
        </LoadingBoundary>
      ))}
    </Columns>
  ));
}

interface TileProps {
  name: TileName;
  figure: string;
  /** Replaces opening the list. */
  onRetry?(): void;
}

function CountTile({ name }: Pick<TileProps, 'name'>) {
  const { formatNumber } = useFormatter();
  const { useCount } = TILES[name];
  return <Tile name={name} figure={formatNumber(useCount())} />;
}

function Tile({ name, figure, onRetry }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  // Four columns in a wide window are as narrow as two in a narrow one.
  const isNarrow = useWidthClass() !== 'regular';
  const { icon, tone, openList } = TILES[name];
  const label = t(`dashboard.tiles.${name}`);
  const labelText = <AppText variant="secondary">{label}</AppText>;
  return (
    <Touchable
      aria-label={`${label}: ${figure}`}
      style={styles.tile}
      onPress={onRetry ?? (() => openList(navigation))}
    >
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText
            variant={onRetry ? 'label' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {figure}
          </AppText>
          {!isNarrow && labelText}
        </View>
      </View>
      {isNarrow && labelText}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
}));
