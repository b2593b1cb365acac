import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface StepHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepHeading({ icon, tone, title, message }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} discSize={72} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
