import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import { canBeTicketAssignee } from '../../../domain/tickets';
import type { RowQuery } from '../../../services/sync';
import { Avatar, ListRow, OptionSheet } from '../../../shared/components';
import { useRow, useRows } from '../../../shared/hooks';

const ASSIGNABLE_USERS: RowQuery<'users'> = {
  filter: canBeTicketAssignee,
  compare: compareByName,
};

interface AssigneeRowProps {
  assigneeId: string | null;
  /** Makes the row open a sheet of the users who can be assigned. */
  onAssign?(userId: string): unknown;
}

export function AssigneeRow({ assigneeId, onAssign }: AssigneeRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const assignee = useRow('users', assigneeId);
  const users = useRows('users', ASSIGNABLE_USERS);
  return (
    <>
      <ListRow
        leading={assignee && <Avatar name={assignee.name} />}
        icon="person-add-outline"
        tone="neutral"
        title={assignee?.name ?? t('tickets.unassigned')}
        subtitle={t('fields.assignee_id')}
        onPress={onAssign && (() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <OptionSheet
          isSearchable
          title={t('fields.assignee_id')}
          options={users.map(user => ({
            value: user.id,
            label: user.name,
            description: t(`enums.Role.${user.role}`),
          }))}
          selectedValues={[assigneeId]}
          onSelect={userId => {
            setIsSheetOpen(false);
            onAssign?.(userId);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
