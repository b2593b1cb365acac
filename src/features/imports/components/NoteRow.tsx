import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components';
import { createStyles, spacing } from '../../../theme';

interface NoteRowProps {
  leading: ReactNode;
  title: string;
  /** Stands opposite the title. */
  caption?: string;
  message: string;
}

/** A list row whose message is never truncated, as ListRow's subtitle is. */
export function NoteRow({ leading, title, caption, message }: NoteRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="strong" numberOfLines={2} style={styles.text}>
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
        </View>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
}));
