import type { Permissions } from '../../../domain/permissions';
import type { Photo, PhotoOwnerType, RecordKey, Task } from '../../../types';

const OWNER_TABLES = {
  task: 'tasks',
  ticket: 'tickets',
  project: 'projects',
} as const;

export interface PhotoOwner {
  type: PhotoOwnerType;
  id: string;
  /** Null for a ticket, whose photos are partitioned by the ticket itself. */
  projectId: string | null;
}

export function getTaskPhotoOwner(
  task: Pick<Task, 'id' | 'project_id'>,
): PhotoOwner {
  return { type: 'task', id: task.id, projectId: task.project_id };
}

export function getTicketPhotoOwner(ticketId: string): PhotoOwner {
  return { type: 'ticket', id: ticketId, projectId: null };
}

export function getProjectPhotoOwner(projectId: string): PhotoOwner {
  return { type: 'project', id: projectId, projectId };
}

export function getOwnerKey(owner: Pick<PhotoOwner, 'type' | 'id'>): RecordKey {
  return { table: OWNER_TABLES[owner.type], id: owner.id };
}

/** A photo is deleted by a role that edits its owner. */
export function canDeletePhoto(
  photo: Photo,
  permissions: Permissions,
): boolean {
  return permissions.canAll('update', OWNER_TABLES[photo.owner_type]);
}
