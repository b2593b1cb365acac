import Big from 'big.js';
import { sumDecimals } from '../../../domain/decimals';
import type { Milestone, Project } from '../../../types';

/** Returns the part of the contract that no milestone bills; it is negative if they bill more. Null without a contract. */
export function calculateUnscheduledAmount(
  project: Project,
  milestones: readonly Milestone[],
): Big | null {
  return project.contract_value
    ? Big(project.contract_value).minus(
        sumDecimals(milestones, milestone => milestone.amount),
      )
    : null;
}

/** True if the milestone's invoice was voided or deleted. The server drafts each milestone only once. */
export function needsRedraft(milestone: Milestone): boolean {
  return milestone.was_drafted && milestone.invoice_id === null;
}
