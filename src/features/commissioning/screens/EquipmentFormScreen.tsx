import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  IconButton,
  NamedRecordField,
  Notice,
  Overlay,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useBucketRow } from '../../../shared/hooks';
import type { ScreenProps, StackParams } from '../../../shared/navigation';
import type { Equipment } from '../../../types';
import { BarcodeScanner } from '../components/BarcodeScanner';
import { useEquipmentForm } from '../hooks/useEquipmentForm';

export function EquipmentFormScreen({
  route: { params },
}: ScreenProps<'EquipmentForm'>) {
  const { t } = useTranslation();
  const [unit] = useState(
    useBucketRow('equipment', params.equipmentId, params.projectId),
  );
  return unit ? (
    <EquipmentForm unit={unit} params={params} />
  ) : (
    <UnavailableScreen title={t('commissioning.equipment.title')} />
  );
}

interface EquipmentFormProps {
  unit: Equipment;
  params: StackParams['EquipmentForm'];
}

function EquipmentForm({ unit, params }: EquipmentFormProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const { form, fillSerialNumber, saveUnit } = useEquipmentForm(unit, params);
  const { control } = form;
  const isReplacement = params.mode === 'replace';
  const scanLabel = t('commissioning.capture.scanOne');
  const closeScanner = () => setIsScanning(false);
  const acceptScan = (text: string) => {
    closeScanner();
    fillSerialNumber(text);
  };
  return (
    <FormScreen
      title={t(
        isReplacement
          ? 'commissioning.equipment.replace'
          : 'commissioning.equipment.editTitle',
      )}
      form={form}
      onSubmit={saveUnit}
    >
      {isReplacement && (
        <Notice
          tone="primary"
          icon="swap-horizontal-outline"
          message={t('commissioning.equipment.replaceNotice', {
            serial: unit.serial_number,
          })}
        />
      )}
      <Card>
        {isReplacement && (
          <NamedRecordField
            control={control}
            name="item_id"
            table="items"
            label={t('fields.item_id')}
          />
        )}
        <TextField
          control={control}
          name="serial_number"
          kind="code"
          label={t('fields.serial_number')}
          trailing={
            <IconButton
              icon="barcode-outline"
              color="primary"
              label={scanLabel}
              onPress={() => setIsScanning(true)}
            />
          }
        />
        <DateField
          control={control}
          name="installed_on"
          label={t('fields.installed_on')}
        />
      </Card>
      {isScanning && (
        <Overlay alignment="center" onDismiss={closeScanner}>
          <BarcodeScanner
            title={scanLabel}
            onScan={acceptScan}
            onClose={closeScanner}
          />
        </Overlay>
      )}
    </FormScreen>
  );
}
