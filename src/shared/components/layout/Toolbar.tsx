import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../../theme';

interface ToolbarProps {
  children: ReactNode;
}

/** The fixed controls between the tab strip and a tab's list. */
export function Toolbar({ children }: ToolbarProps) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
