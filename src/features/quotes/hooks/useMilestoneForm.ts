import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { roundMoney } from '../../../domain/decimals';
import { buildDelete, buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useConfirmDelete,
  useRow,
  useRowsBy,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zName, zPositiveAmount } from '../../../types';
import { calculateUnscheduledAmount } from '../utils/milestones';
import {
  getPaymentTrigger,
  getTriggerStage,
  paymentTriggerSchema,
} from '../utils/paymentTriggers';

const milestoneSchema = z.object({
  label: zName,
  amount: zPositiveAmount,
  trigger: paymentTriggerSchema,
});

export function useMilestoneForm({
  projectId,
  milestoneId,
}: StackParams['MilestoneForm']) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const confirmDelete = useConfirmDelete();
  const project = useRow('projects', projectId);
  const milestones = useRowsBy('milestones', 'project_id', projectId);
  const milestone = useRowSnapshot('milestones', milestoneId);
  const unscheduledAmount =
    project && calculateUnscheduledAmount(project, milestones);
  const form = useAppForm(milestoneSchema, {
    label: milestone?.label ?? null,
    amount:
      milestone?.amount ??
      (unscheduledAmount?.gt(0) ? roundMoney(unscheduledAmount) : null),
    trigger: milestone ? getPaymentTrigger(milestone.stage) : 'commissioning',
  });

  const saveMilestone = ({
    trigger,
    ...fields
  }: z.output<typeof milestoneSchema>) => {
    const values = { ...fields, stage: getTriggerStage(trigger) };
    const sortIndex =
      Math.max(-1, ...milestones.map(row => row.sort_index)) + 1;
    return saveAndClose([
      milestone
        ? buildUpdate('milestones', milestone, values)
        : buildInsert('milestones', {
            ...values,
            project_id: projectId,
            sort_index: sortIndex,
          }),
    ]);
  };

  const deleteMilestone = async () => {
    if (milestone && (await confirmDelete(milestone.label))) {
      form.reset();
      await saveAndClose([buildDelete('milestones', milestone)], {
        successMessage: t('common.deleted'),
      });
    }
  };

  return {
    form,
    isMissing: !project || (milestoneId !== undefined && !milestone),
    saveMilestone,
    deleteMilestone,
  };
}
