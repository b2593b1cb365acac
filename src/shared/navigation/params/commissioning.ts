/** With a taskId, changes are queued under that task. */
type FieldParams = { projectId: string; taskId?: string };

type UnitParams = FieldParams & { equipmentId: string };

export type CommissioningParams = {
  ProjectEquipment: { projectId: string };
  EquipmentDetail: UnitParams;
  EquipmentForm: UnitParams & { mode: 'edit' | 'replace' };
  SerialCapture: FieldParams & { itemId?: string };
  StringTests: FieldParams;
  StringTestForm: FieldParams & { stringTestId?: string };
  ItemScanner: undefined;
};
