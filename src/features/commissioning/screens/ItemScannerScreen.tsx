import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../shared/components';
import { usePermissions, useRows } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { BarcodeScanner } from '../components/BarcodeScanner';

/** Opens the item whose SKU is on the scanned label. */
export function ItemScannerScreen({ navigation }: ScreenProps<'ItemScanner'>) {
  const { t } = useTranslation();
  const items = useRows('items');
  const canAddItem = usePermissions().can('insert', 'items');
  const [unknownSku, setUnknownSku] = useState<string | null>(null);
  const openItem = (text: string) => {
    const sku = text.trim();
    const item = items.find(row => row.sku.toLowerCase() === sku.toLowerCase());
    if (item) {
      navigation.replace('ItemDetail', { itemId: item.id });
    } else {
      setUnknownSku(sku);
    }
  };
  return (
    <BarcodeScanner
      title={t('commissioning.scanner.itemTitle')}
      onScan={openItem}
      onClose={navigation.goBack}
    >
      {unknownSku !== null && (
        <>
          <Notice
            message={t('commissioning.scanner.unknownSku', { sku: unknownSku })}
          />
          {canAddItem && (
            <Button
              label={t('commissioning.scanner.addItem')}
              onPress={() =>
                navigation.replace('ItemForm', { sku: unknownSku })
              }
            />
          )}
        </>
      )}
    </BarcodeScanner>
  );
}
