import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  createStyles,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  useColors,
} from '../../../theme';
import { ClearButton } from './ClearButton';
import { Icon } from './Icon';

interface SearchBarProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  /** No chip bar follows, so the bar adds that bar's space below itself. */
  isStandalone?: boolean;
}

export function SearchBar({
  placeholder,
  value,
  onChange,
  autoFocus,
  isStandalone,
}: SearchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, isStandalone && styles.standalone]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={useColors().secondaryText}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <ClearButton label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
  standalone: { marginBottom: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontSize: 15,
    color: colors.text,
  },
}));
