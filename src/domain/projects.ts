import Big from 'big.js';
import type { LocalDate, Project, User } from '../types';
import { countDaysBetween, getLocalDate } from './dates';

const MAX_NAME_LENGTH = 200;

export function isActiveProject(project: Pick<Project, 'status'>): boolean {
  return project.status === 'active';
}

/** True unless project is completed or cancelled. */
export function isOpenProject({ status }: Pick<Project, 'status'>): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

/** The open tasks of such a project are neither scheduled nor overdue. */
export function isStoppedProject({ status }: Pick<Project, 'status'>): boolean {
  return status === 'on_hold' || status === 'cancelled';
}

export function canManageProjects({ role }: Pick<User, 'role'>): boolean {
  return role === 'admin' || role === 'project_manager';
}

/** Returns the days from the target date to today, or to the day of completion. It is 0 if project is on time or cancelled. */
export function countDaysLate(
  project: Pick<Project, 'status' | 'target_date' | 'completed_at'>,
  today: LocalDate,
  timeZone: string,
): number {
  if (!project.target_date || project.status === 'cancelled') {
    return 0;
  }
  const endDate = project.completed_at
    ? getLocalDate(project.completed_at, timeZone)
    : today;
  return Math.max(0, countDaysBetween(project.target_date, endDate));
}

/** Returns the name that the server gives a project without one. */
export function buildProjectName(
  customerName: string,
  systemKwp: string,
): string {
  const suffix = ` · ${Big(systemKwp).toFixed()} kWp`;
  const characters = [...customerName];
  return characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}
