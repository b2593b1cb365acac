import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  IconButton,
  NumberField,
  SelectField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { useMilestoneForm } from '../hooks/useMilestoneForm';
import { listTriggerOptions } from '../utils/paymentTriggers';

export function MilestoneFormScreen({ route }: ScreenProps<'MilestoneForm'>) {
  const { t } = useTranslation();
  const { form, isMissing, saveMilestone, deleteMilestone } = useMilestoneForm(
    route.params,
  );
  const { control } = form;
  const isEdit = route.params.milestoneId !== undefined;
  const title = t(
    isEdit ? 'quotes.milestones.editTitle' : 'quotes.milestones.newTitle',
  );
  if (isMissing) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={saveMilestone}
      actions={
        isEdit && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={deleteMilestone}
          />
        )
      }
    >
      <Card>
        <TextField
          control={control}
          name="label"
          label={t('quotes.fields.label')}
        />
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={t('quotes.fields.amount')}
        />
        <SelectField
          control={control}
          name="trigger"
          label={t('quotes.fields.stage')}
          hint={t('quotes.milestones.triggerHint')}
          options={listTriggerOptions(t)}
        />
      </Card>
    </FormScreen>
  );
}
