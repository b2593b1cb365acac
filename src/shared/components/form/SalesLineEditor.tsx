import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateLineAmount } from '../../../domain/totals';
import { createStyles, spacing } from '../../../theme';
import { zSalesLine } from '../../../types';
import { useFormatter } from '../../hooks/contexts';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SalesLineSummary } from '../ui/SalesLinesCard';
import { Touchable } from '../ui/Touchable';
import { NumberField } from './NumberField';
import { listPricedLines, type SalesControl } from './salesForm';
import { TextField } from './TextField';

interface SalesLineEditorProps {
  control: SalesControl;
  index: number;
  isExpanded: boolean;
  onExpand(): void;
  onRemove(): void;
}

/** One line of a SalesLinesField. A valid line collapses to its summary; an invalid one stays expanded. */
export function SalesLineEditor({
  control,
  index,
  isExpanded,
  onExpand,
  onRemove,
}: SalesLineEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const name = `lines.${index}` as const;
  const line = useWatch({ control, name });
  const [initialLine] = useState(line);
  const validLine = zSalesLine.safeParse(line).data;

  if (validLine && !isExpanded) {
    return (
      <Touchable onPress={onExpand} style={[styles.line, styles.row]}>
        <View style={styles.fill}>
          <SalesLineSummary line={validLine} />
        </View>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    );
  }

  const [pricedLine] = listPricedLines([line]);
  return (
    <View style={styles.line}>
      <TextField
        control={control}
        name={`${name}.desc`}
        label={t('accounting.lines.description')}
        autoFocus={isExpanded && !initialLine.desc}
        onChange={onExpand}
      />
      <View style={styles.numbers}>
        <View style={styles.quantity}>
          <NumberField
            control={control}
            name={`${name}.qty`}
            label={t('accounting.lines.quantity')}
            onChange={onExpand}
          />
        </View>
        <View style={styles.price}>
          <NumberField
            control={control}
            name={`${name}.price`}
            kind="money"
            isSigned={initialLine.price?.startsWith('-')}
            label={t('accounting.lines.price')}
            onChange={onExpand}
          />
        </View>
      </View>
      <View style={[styles.row, styles.footer]}>
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondaryText"
          label={t('accounting.lines.remove', { number: index + 1 })}
          onPress={onRemove}
        />
        <AppText variant="amount" align="right" style={styles.fill}>
          {formatMoney(pricedLine ? calculateLineAmount(pricedLine) : 0)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  line: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  numbers: { flexDirection: 'row', gap: spacing.md },
  quantity: { flex: 2 },
  price: { flex: 3 },
  footer: { marginLeft: -spacing.md, marginVertical: -spacing.sm },
}));
