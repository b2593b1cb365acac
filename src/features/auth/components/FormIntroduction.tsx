import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, type IconName } from '../../../shared/components';
import { spacing } from '../../../theme';

interface FormIntroductionProps {
  icon: IconName;
  heading: string;
  message: string;
}

export function FormIntroduction({
  icon,
  heading,
  message,
}: FormIntroductionProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} discSize={64} />
      <AppText role="heading" variant="title" align="center">
        {heading}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
