import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { evaluateStringTest } from '../../../domain/stringTests';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  usePartitionRows,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { getTaskGroup } from '../utils/getTaskGroup';
import {
  buildNextTest,
  buildTestSchema,
  readValidInputs,
  type TestValues,
} from '../utils/stringTestForm';

export function useStringTestForm({
  projectId,
  taskId,
  stringTestId,
}: StackParams['StringTestForm']) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const [tests] = useState(usePartitionRows('string_tests', projectId));
  const test = tests.find(row => row.id === stringTestId);
  const form = useAppForm(buildTestSchema(t), test ?? buildNextTest(tests, t));
  const inputs = readValidInputs(useWatch({ control: form.control }));
  const evaluation = evaluateStringTest(inputs);
  const hasComparedReading =
    inputs.insulation_megohms !== null ||
    (inputs.measured_voc !== null && evaluation.expectedVoc !== null) ||
    (inputs.measured_isc !== null && evaluation.expectedIsc !== null);

  const saveTest = async (values: TestValues) => {
    const change = test
      ? buildUpdate('string_tests', test, values)
      : buildInsert('string_tests', { ...values, project_id: projectId });
    await saveAndClose([change], { group: getTaskGroup(taskId) });
  };
  return {
    form,
    test,
    evaluation,
    isPlainString: inputs.topology === 'string',
    hasResult: hasComparedReading || evaluation.findings.length > 0,
    saveTest,
  };
}
