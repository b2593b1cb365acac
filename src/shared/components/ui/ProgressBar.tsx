import { View } from 'react-native';
import {
  createStyles,
  radius,
  useColors,
  type ColorName,
} from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  percent,
  label,
  color = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const value = Math.min(100, Math.max(0, Math.round(percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${value}%`, backgroundColor: useColors()[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexGrow: 1,
    height: 6,
    maxHeight: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  fill: { height: 6, borderRadius: radius.pill },
}));
