import { StatusBar, View } from 'react-native';
import { BrandMark } from '../../shared/components';
import { createStyles } from '../../theme';

/** Continues the native launch screen while the session is read from disk. */
export function LaunchScreen() {
  return (
    <View style={useStyles().screen}>
      <StatusBar barStyle="light-content" />
      <BrandMark />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
