import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../../../theme';

interface InputBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outline of a text input or a picker. */
export function InputBox({ isFocused, hasError, children }: InputBoxProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { margin: -1, borderWidth: 2, borderColor: colors.primary },
  invalid: { margin: -1, borderWidth: 2, borderColor: colors.danger },
}));
