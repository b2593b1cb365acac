import { formatTimestamp } from '../../../src/domain/dates';
import {
  getPhotoFileName,
  MAX_PHOTO_DIMENSION,
} from '../../../src/features/photos/utils/photoFiles';
import {
  getOwnerKey,
  type PhotoOwner,
} from '../../../src/features/photos/utils/photoOwners';
import {
  buildDelete,
  buildInsert,
  createId,
  type Edit,
} from '../../../src/services/sync';
import type { EditContext } from './EditContext';
import { defineEdit } from './editTypes';
import { FIELD_ROLES, pickOwnOpenTask } from './fieldWork';

async function takePhoto(
  context: EditContext,
  owner: PhotoOwner,
  checklistItemId?: string,
): Promise<Edit> {
  const photo = { id: createId(), owner_type: owner.type, owner_id: owner.id };
  const fileName = getPhotoFileName(photo.id);
  await context.client.services.photoFiles.savePendingPhoto(
    'file:///cache/capture.jpg',
    fileName,
    MAX_PHOTO_DIMENSION,
  );
  const insert = buildInsert(
    'photos',
    {
      ...photo,
      project_id: owner.projectId,
      checklist_item_id: checklistItemId,
      taken_at: formatTimestamp(context.getDeviceTime()),
    },
    { deviceTimeFields: ['taken_at'] },
  );
  return {
    changes: [insert],
    group: getOwnerKey(owner),
    uploads: [{ photo, fileName }],
  };
}

async function takeTaskPhoto(context: EditContext) {
  const { id, project_id: projectId } = await pickOwnOpenTask(context);
  const items = await context.listPartition('checklist_items', projectId);
  const item = items.find(row => row.task_id === id && row.kind === 'photo');
  return takePhoto(context, { type: 'task', id, projectId }, item?.id);
}

async function takeProjectPhoto(context: EditContext) {
  const { project_id: projectId } = await pickOwnOpenTask(context);
  return takePhoto(context, { type: 'project', id: projectId, projectId });
}

async function takeTicketPhoto(context: EditContext) {
  const { id } = await context.pickRow('tickets');
  return takePhoto(context, { type: 'ticket', id, projectId: null });
}

async function deleteProjectPhoto(context: EditContext) {
  const project = await context.pickRow('projects');
  return buildDelete(
    'photos',
    await context.pickPartitionRow('photos', project.id),
  );
}

export const PHOTO_EDITS = [
  defineEdit(FIELD_ROLES, 1, takeTaskPhoto),
  defineEdit(FIELD_ROLES, 0.3, takeProjectPhoto),
  defineEdit(['sales'], 1, takeTicketPhoto),
  defineEdit(['project_manager'], 1, deleteProjectPhoto),
];
