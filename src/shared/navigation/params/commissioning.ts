export type CommissioningParams = {
  ProjectEquipment: { projectId: string };
  SerialCapture: { projectId: string; taskId?: string };
  StringTests: { projectId: string; taskId?: string };
  ItemScanner: undefined;
};
