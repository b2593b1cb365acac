import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Button, type Action } from './Button';
import { StepHeading, type StepHeadingProps } from './StepHeading';

export interface EmptyStateProps extends Omit<StepHeadingProps, 'discSize'> {
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  action,
  secondaryAction,
  ...headingProps
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <StepHeading {...headingProps} discSize={96} />
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  actions: { minWidth: 208, gap: spacing.sm },
});
