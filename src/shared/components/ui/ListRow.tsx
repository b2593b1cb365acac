import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  createStyles,
  spacing,
  type ColorName,
  type Tone,
} from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PendingMark } from './PendingMark';
import { Touchable } from './Touchable';

/** Below this window width, relative to the text size, the text takes the icon tile's space and a third line. */
const MIN_REGULAR_WIDTH = 340;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon tile. */
  leading?: ReactNode;
  /** A bold figure at the right, above trailing. */
  value?: string;
  trailing?: ReactNode;
  /** A control at the right, outside the row's own touch target. */
  action?: ReactNode;
  /** The row shows a cloud while this record has a pending change. */
  recordId?: string;
  /** Shows the title and subtitle in full, however many lines they take. */
  isUntruncated?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor,
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  recordId,
  isUntruncated,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const truncatedLineCount = isNarrow ? 3 : 2;
  const maxLineCount = isUntruncated ? undefined : truncatedLineCount;
  const hasDetails = Boolean(value || trailing);
  const content = (
    <>
      {leading ?? (icon && !isNarrow && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="strong"
            numberOfLines={maxLineCount}
            style={styles.title}
          >
            {title}
          </AppText>
          {recordId && <PendingMark recordId={recordId} />}
        </View>
        {subtitle ? (
          <AppText
            variant="secondary"
            color={subtitleColor}
            numberOfLines={maxLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasDetails && (
        <View style={styles.details}>
          {value ? (
            <AppText variant="amount" align="right">
              {value}
            </AppText>
          ) : null}
          {trailing}
        </View>
      )}
      {onPress && !hasDetails && !action && (
        <Icon name="chevron-forward" size={18} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  details: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.xs,
    marginRight: -spacing.xs,
  },
}));
