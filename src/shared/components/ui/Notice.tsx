import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors, type Tone } from '../../../theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. */
  action?: Action;
}

export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps) {
  const style = [
    styles.notice,
    { backgroundColor: useColors()[`${tone}Tint`] },
  ];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <AppText variant="strong" color={tone} style={styles.message}>
        {message}
      </AppText>
    </>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={style}>
      {content}
      <AppText color={tone}>{action.label}</AppText>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  ) : (
    <View accessible role={tone === 'danger' ? 'alert' : 'note'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  message: { flex: 1 },
});
