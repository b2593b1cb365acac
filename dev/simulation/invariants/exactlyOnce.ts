import { groupItems } from '../../../src/domain/collections';
import type { QueueState } from '../../../src/services/store/queueSlice';
import { getNaturalKeyFields, type AuditLog } from '../../../src/types';
import { isUniqueText } from '../edits/EditContext';
import type { ChangeRecord } from '../History';
import type { Snapshot } from './Snapshot';
import type { Violation } from './violations';

function buildViolation(message: string, details: object): Violation {
  return { invariant: 'exactlyOnce', message, details };
}

/** Every saved change has a result, and a rejected one is in its author's error list until they dismiss it. */
export function* checkResults(
  records: ChangeRecord[],
  queues: Map<string, QueueState>,
): Generator<Violation> {
  for (const record of records) {
    const { change, userId, result, isDismissed } = record;
    const isListed = queues
      .get(userId)
      ?.rejectedChanges.some(rejection => rejection.change.id === change.id);
    if (!result) {
      yield buildViolation('A saved change never reached the server', record);
    } else if (result.status === 'accepted' && (isListed || isDismissed)) {
      yield buildViolation('An accepted change was listed as an error', record);
    } else if (result.status === 'rejected' && !isListed && !isDismissed) {
      yield buildViolation(
        'A rejected change is not in the error list',
        record,
      );
    }
  }
}

/**
 * Compares the accepted changes with the server's rows and with auditLogs, which hold one row per applied change
 * in commit order.
 */
export function* checkEffects(
  records: ChangeRecord[],
  auditLogs: AuditLog[],
  server: Snapshot,
): Generator<Violation> {
  const logsByRow = groupItems(auditLogs, log => log.entity_id);
  for (const [rowId, rowRecords] of groupItems(
    records,
    record => record.change.row.id,
  )) {
    const accepted = rowRecords.filter(
      record => record.result?.status === 'accepted',
    );
    const logs = logsByRow.get(rowId) ?? [];
    const { table } = rowRecords[0].change;
    const row = server.getRow(table, rowId);
    const details = { rowRecords, logs, row };
    const insertCount = accepted.filter(
      ({ change }) => change.op === 'insert',
    ).length;
    if (insertCount > 0 && !row && !server.removedIds.has(rowId)) {
      yield buildViolation(
        'An inserted row is missing and was not deleted',
        details,
      );
    }
    if (!hasPossibleAuditCounts(rowRecords, accepted, logs)) {
      yield buildViolation(
        'The audit rows do not match the accepted changes',
        details,
      );
    }
    if (row && !hasLatestTexts(row, accepted, logs)) {
      yield buildViolation(
        'A field does not hold its last applied value',
        details,
      );
    }
  }
}

/** Returns the fields that record certainly altered. */
function listTracedFields({ change, result }: ChangeRecord): string[] {
  const lostFields =
    result?.conflict?.winner === 'server' ? result.conflict.fields : [];
  return Object.keys(change.row).filter(
    field => isUniqueText(change.row[field]) && !lostFields.includes(field),
  );
}

/** An accepted change is audited at most once. It can go unaudited only if it may have altered nothing. */
function hasPossibleAuditCounts(
  rowRecords: ChangeRecord[],
  accepted: ChangeRecord[],
  logs: AuditLog[],
): boolean {
  const { table } = rowRecords[0].change;
  const isUpsert = getNaturalKeyFields(table).length > 0;
  return rowRecords.every(({ userId }) => {
    const userRecords = accepted.filter(record => record.userId === userId);
    const minCount = userRecords.filter(
      record =>
        (record.change.op === 'insert' && !isUpsert) ||
        listTracedFields(record).length > 0,
    ).length;
    const auditCount = logs.filter(log => log.user_id === userId).length;
    return minCount <= auditCount && auditCount <= userRecords.length;
  });
}

function hasLatestTexts(
  row: Record<string, unknown>,
  accepted: ChangeRecord[],
  logs: AuditLog[],
): boolean {
  return accepted.flatMap(listTracedFields).every(field => {
    const lastLog = logs.findLast(log => log.fields.includes(field));
    const lastRecord = accepted.findLast(
      record =>
        record.userId === lastLog?.user_id &&
        listTracedFields(record).includes(field),
    );
    return row[field] === lastRecord?.change.row[field];
  });
}
