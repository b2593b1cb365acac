import { useTranslation } from 'react-i18next';
import { buildDelete } from '../../../services/sync';
import {
  AppText,
  Card,
  FormScreen,
  Notice,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { DeleteMenu } from '../components/DeleteMenu';
import { ReferenceCards } from '../components/ReferenceCards';
import { ResultNotice } from '../components/ResultNotice';
import { useReferenceTexts } from '../hooks/useReferenceTexts';
import { useStringTestForm } from '../hooks/useStringTestForm';

export function StringTestFormScreen({ route }: ScreenProps<'StringTestForm'>) {
  const { t } = useTranslation();
  const { form, test, evaluation, isPlainString, hasResult, saveTest } =
    useStringTestForm(route.params);
  const { control } = form;
  const references = useReferenceTexts(evaluation);
  const topologyOptions = useEnumOptions('Topology');
  if (route.params.stringTestId && !test) {
    return <UnavailableScreen title={t('commissioning.tests.editTitle')} />;
  }
  return (
    <FormScreen
      title={t(
        test ? 'commissioning.tests.editTitle' : 'commissioning.tests.newTitle',
      )}
      actions={
        test && (
          <DeleteMenu
            name={test.label}
            deletion={buildDelete('string_tests', test)}
          />
        )
      }
      footer={<ResultNotice evaluation={hasResult ? evaluation : null} />}
      form={form}
      onSubmit={saveTest}
    >
      <Card>
        <TextField control={control} name="label" label={t('fields.label')} />
        <SelectField
          control={control}
          name="topology"
          label={t('fields.topology')}
          options={topologyOptions}
        />
        <NumberField
          control={control}
          name="module_count"
          kind="integer"
          label={t('fields.module_count')}
        />
      </Card>
      {isPlainString ? (
        <ReferenceCards form={form} />
      ) : (
        <Notice message={t('commissioning.tests.moduleElectronics')} />
      )}
      <Card title={t('commissioning.tests.readings')}>
        {isPlainString && (
          <>
            <NumberField
              control={control}
              name="measured_voc"
              suffix="V"
              label={t('fields.measured_voc')}
              hint={references.voc ?? t('commissioning.tests.needsInputs')}
            />
            <NumberField
              control={control}
              name="measured_isc"
              suffix="A"
              isOptional
              label={t('fields.measured_isc')}
              hint={references.isc}
            />
          </>
        )}
        <NumberField
          control={control}
          name="insulation_megohms"
          suffix="MΩ"
          isOptional
          label={t('fields.insulation_megohms')}
          hint={references.insulation}
        />
        <SwitchField
          control={control}
          name="polarity_correct"
          label={t('fields.polarity_correct')}
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t('commissioning.tests.standard')}
      </AppText>
    </FormScreen>
  );
}
