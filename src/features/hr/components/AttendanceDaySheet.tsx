import { useTranslation } from 'react-i18next';
import {
  canMarkAttendance,
  type RosterEntry,
} from '../../../domain/attendance';
import { OptionSheet } from '../../../shared/components';
import { useEnumOptions, useFormatter } from '../../../shared/hooks';
import type { LocalDate } from '../../../types';
import { useAttendanceActions } from '../hooks/useAttendanceActions';

interface AttendanceDaySheetProps {
  entry: RosterEntry;
  date: LocalDate;
  onClose(): void;
}

export function AttendanceDaySheet({
  entry,
  date,
  onClose,
}: AttendanceDaySheetProps) {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const { markAttendance, clearAttendance } = useAttendanceActions(date);
  const { employee, attendance } = entry;
  return (
    <OptionSheet
      title={formatDate(date, 'withWeekday')}
      options={useEnumOptions('AttendanceStatus').filter(({ value }) =>
        canMarkAttendance(value, date, today),
      )}
      selectedValues={[attendance?.status ?? null]}
      onSelect={status => {
        onClose();
        markAttendance([entry], status);
      }}
      action={
        attendance && {
          label: t('common.clear'),
          onPress: () => {
            onClose();
            clearAttendance(employee, attendance);
          },
        }
      }
      onClose={onClose}
    />
  );
}
