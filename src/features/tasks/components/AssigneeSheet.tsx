import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../shared/components';
import type { LocalDate } from '../../../types';
import { useAssigneeOptions } from '../hooks/useAssigneeOptions';

interface AssigneeSheetProps {
  /** The day whose load and leave are shown for each user. */
  date: LocalDate | null;
  selectedId?: string | null;
  /** The caller closes the sheet. */
  onSelect(userId: string): void;
  onClose(): void;
}

export function AssigneeSheet({
  date,
  selectedId = null,
  ...sheetProps
}: AssigneeSheetProps) {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...sheetProps}
      isSearchable
      title={t('fields.assignee_id')}
      options={useAssigneeOptions(date)}
      selectedValues={[selectedId]}
    />
  );
}
