import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getInstant } from '../../../domain/dates';
import {
  findMovementError,
  needsProject,
} from '../../../domain/stockMovements';
import { buildInsert } from '../../../services/sync';
import {
  useAppForm,
  useFormatter,
  useRowLookup,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import {
  zDirection,
  zLocalDate,
  zMovementType,
  zPositiveQuantity,
  zStockMovement,
  zUnitCost,
} from '../../../types';
import { isValidQuantity } from '../utils/formValidation';
import { useMaterialLookup } from './useMaterialLookup';

const movementSchema = zStockMovement
  .pick({ item_id: true, project_id: true, note: true })
  .extend({
    type: zMovementType.exclude(['revalue', 'correction']),
    direction: zDirection,
    qty: zPositiveQuantity,
    unit_cost: zUnitCost.nullable(),
    date: zLocalDate,
  });

type MovementValues = z.output<typeof movementSchema>;

export function useStockMovementForm(params: StackParams['StockMovementForm']) {
  const { t } = useTranslation();
  const { today, timeZone } = useFormatter();
  const saveAndClose = useSaveAndClose();
  const getItem = useRowLookup('items');
  const getMaterial = useMaterialLookup();

  /** Keeps only the fields that the chosen type has. Without at, the movement takes the time of the change. */
  const buildMovement = ({ date, ...values }: MovementValues) => ({
    ...values,
    direction: values.type === 'adjust' ? values.direction : null,
    project_id: needsProject(values.type) ? values.project_id : null,
    unit_cost: values.unit_cost ?? undefined,
    at: date < today ? getInstant(date, '12:00', timeZone) : undefined,
  });

  const form = useAppForm(
    movementSchema.superRefine((values, context) => {
      const { item_id, project_id } = values;
      const addIssue = (field: keyof MovementValues, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (needsProject(values.type) && !project_id) {
        addIssue('project_id', t('validation.required'));
      }
      if (values.date > today) {
        addIssue('date', t('errors.future_date'));
      }
      const item = getItem(item_id);
      const errorCode =
        item &&
        isValidQuantity(values.qty) &&
        findMovementError(
          buildMovement(values),
          item,
          getMaterial(project_id, item_id),
        );
      if (errorCode && (project_id || values.type !== 'return')) {
        addIssue('qty', t(`errors.${errorCode}`));
      }
    }),
    {
      item_id: params?.itemId ?? null,
      project_id: params?.projectId ?? null,
      type: params?.type ?? (params?.projectId ? 'issue' : 'receive'),
      direction: 'down',
      qty: null,
      unit_cost: null,
      date: today,
      note: null,
    },
  );
  const [type, itemId, projectId] = useWatch({
    control: form.control,
    name: ['type', 'item_id', 'project_id'],
  });

  // The quantity's limit depends on the item, the type, the direction and the project.
  useEffect(
    () =>
      form.watch((values, { name }) => {
        if (name !== 'qty' && values.qty) {
          form.trigger('qty');
        }
      }).unsubscribe,
    [form],
  );

  const setType = (newType: MovementValues['type']) => {
    form.resetField('unit_cost');
    form.clearErrors('project_id');
    form.setValue('type', newType);
  };
  const saveMovement = async (values: MovementValues) => {
    const change = buildInsert('stock_movements', buildMovement(values));
    await saveAndClose([change], {
      successMessage: t('inventory.movement.saved'),
    });
  };
  return {
    form,
    saveMovement,
    type: type ?? 'receive',
    setType,
    typeOptions: movementSchema.shape.type.options.map(value => ({
      value,
      label: t(`enums.MovementType.${value}`),
    })),
    item: getItem(itemId),
    material: getMaterial(projectId, itemId),
  };
}
