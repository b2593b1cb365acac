import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SerialCount } from '../../../domain/equipment';
import { Button, Notice, Overlay } from '../../../shared/components';
import type { AddSerial, CaptureOutcome } from '../hooks/useSerialCapture';
import { BarcodeScanner } from './BarcodeScanner';
import { SerialProgress } from './SerialProgress';

interface ScanLabelsButtonProps {
  itemName: string;
  count: SerialCount;
  onAdd: AddSerial;
}

/** Opens a scanner that stays open from one label to the next. */
export function ScanLabelsButton({
  itemName,
  count,
  onAdd,
}: ScanLabelsButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);
  const closeScanner = () => {
    setIsOpen(false);
    setOutcome(null);
  };
  return (
    <>
      <Button
        icon="barcode-outline"
        label={t('commissioning.capture.scan')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Overlay alignment="center" onDismiss={closeScanner}>
          <BarcodeScanner
            title={itemName}
            onScan={text => onAdd(text).then(setOutcome)}
            onClose={closeScanner}
          >
            {outcome ? (
              <Notice
                message={outcome.message}
                tone={outcome.isAdded ? 'success' : 'danger'}
                icon={outcome.isAdded ? 'checkmark-circle' : 'alert-circle'}
              />
            ) : (
              <Notice
                tone="neutral"
                icon="barcode-outline"
                message={t('commissioning.capture.scanHint')}
              />
            )}
            <SerialProgress count={count} />
            <Button label={t('common.done')} onPress={closeScanner} />
          </BarcodeScanner>
        </Overlay>
      )}
    </>
  );
}
