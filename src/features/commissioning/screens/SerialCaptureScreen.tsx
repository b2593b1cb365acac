import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  NamedRecordField,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  UnavailableScreen,
} from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { ScanLabelsButton } from '../components/ScanLabelsButton';
import { SerialEntryBox } from '../components/SerialEntryBox';
import { SerialProgress } from '../components/SerialProgress';
import { UnitRow } from '../components/UnitRow';
import { useCanWrite } from '../hooks/useFieldAccess';
import { useSerialCapture } from '../hooks/useSerialCapture';

const MAX_RECENT_UNIT_COUNT = 30;

export function SerialCaptureScreen({
  route,
  navigation,
}: ScreenProps<'SerialCapture'>) {
  const { t } = useTranslation();
  const { projectId, taskId } = route.params;
  const project = useRow('projects', projectId);
  const canAdd = useCanWrite('insert', 'equipment', projectId);
  const { form, selection } = useSerialCapture(route.params);
  const title = t('commissioning.capture.title');
  if (!project || !canAdd) {
    return (
      <UnavailableScreen
        title={title}
        reason={project ? 'forbidden' : 'missing'}
      />
    );
  }
  const nextItem = selection?.nextItem;
  const footer = (
    <>
      {nextItem && (
        <Button
          label={t('commissioning.capture.nextItem', { item: nextItem.name })}
          onPress={() => form.setValue('item_id', nextItem.id)}
        />
      )}
      <Button
        variant="secondary"
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        <Card>
          <NamedRecordField
            control={form.control}
            name="item_id"
            table="items"
            label={t('fields.item_id')}
            hint={selection ? undefined : t('commissioning.capture.itemHint')}
          />
          {selection && (
            <>
              <SerialProgress count={selection.count} />
              <ScanLabelsButton
                itemName={selection.item.name}
                count={selection.count}
                onAdd={selection.addSerial}
              />
              <SerialEntryBox onAdd={selection.addSerial} />
            </>
          )}
        </Card>
        {selection && selection.units.length > 0 && (
          <Section
            title={t('commissioning.capture.recorded')}
            action={{
              label: t('commissioning.capture.showAll'),
              onPress: () =>
                navigation.navigate(
                  'ProjectEquipment',
                  { projectId },
                  { pop: true },
                ),
            }}
          >
            <RowGroup>
              {selection.units.slice(0, MAX_RECENT_UNIT_COUNT).map(unit => (
                <UnitRow key={unit.id} unit={unit} taskId={taskId} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
