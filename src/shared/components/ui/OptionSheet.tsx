import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cacheByIdentity } from '../../../domain/collections';
import { foldText, searchRows } from '../../../domain/search';
import { spacing, type ColorName } from '../../../theme';
import type { Option } from '../../hooks/useEnumOptions';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetOption<
  Value extends string = string,
> extends Option<Value> {
  description?: string | null;
  descriptionColor?: ColorName;
}

interface OptionListProps<Value extends string> {
  options: readonly SheetOption<Value>[];
  selectedValues?: readonly (Value | null)[];
  /** Options are announced as checkboxes instead of radio buttons. */
  isMultiple?: boolean;
  /** The caller closes the sheet, or leaves it open for a multiple choice. */
  onSelect(value: Value): void;
}

interface OptionSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  title: string;
  isSearchable?: boolean;
  /** Shown by a searchable sheet that has no options. */
  emptyMessage?: string;
  /** A button below the options. */
  action?: Action;
  onClose(): void;
}

const getSearchText = cacheByIdentity((option: SheetOption) =>
  foldText(`${option.label} ${option.description ?? ''}`),
);

export function OptionSheet<Value extends string>({
  title,
  isSearchable,
  emptyMessage,
  action,
  onClose,
  ...listProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable ? (
        <SearchableOptions emptyMessage={emptyMessage} {...listProps} />
      ) : (
        <ScrollView>
          {listProps.options.map(option => (
            <OptionRow key={option.value} option={option} {...listProps} />
          ))}
        </ScrollView>
      )}
      {action && <Button variant="secondary" {...action} />}
    </Sheet>
  );
}

function SearchableOptions<Value extends string>({
  options,
  emptyMessage,
  ...rowProps
}: OptionListProps<Value> & Pick<OptionSheetProps<Value>, 'emptyMessage'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchRows(options, query, getSearchText),
    [options, query],
  );
  return (
    <>
      <SearchBar
        placeholder={t('common.search')}
        value={query}
        onChange={setQuery}
      />
      <FlashList
        data={matches}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <OptionRow option={item} {...rowProps} />}
        ListEmptyComponent={
          <AppText color="secondaryText" align="center" style={styles.empty}>
            {query
              ? t('common.noMatches.title')
              : (emptyMessage ?? t('common.noOptions'))}
          </AppText>
        }
      />
    </>
  );
}

interface OptionRowProps<Value extends string> extends Omit<
  OptionListProps<Value>,
  'options'
> {
  option: SheetOption<Value>;
}

function OptionRow<Value extends string>({
  option,
  selectedValues = [],
  isMultiple,
  onSelect,
}: OptionRowProps<Value>) {
  const isSelected = selectedValues.includes(option.value);
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText
          variant="strong"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={2}
        >
          {option.label}
        </AppText>
        {option.description ? (
          <AppText
            variant="secondary"
            color={option.descriptionColor}
            numberOfLines={2}
          >
            {option.description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  empty: { padding: spacing.xxl },
});
