import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  discSize?: number;
}

export function StepHeading({
  icon,
  tone,
  title,
  message,
  discSize = 72,
}: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} discSize={discSize} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
});
