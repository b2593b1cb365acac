import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { contentColumn, createStyles, radius, spacing } from '../../../theme';
import { Card } from './Card';

const LINE_WIDTHS = ['70%', '55%', '64%', '48%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      {LINE_WIDTHS.map(width => (
        <Card key={width} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { ...contentColumn, gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '36%',
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
}));
