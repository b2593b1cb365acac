import { useTranslation } from 'react-i18next';
import { findDuplicateUnit } from '../../../domain/equipment';
import { useLoadedTables } from '../../../shared/hooks';
import type { Equipment } from '../../../types';

type Candidate = Pick<Equipment, 'project_id' | 'item_id' | 'serial_number'> & {
  id?: string;
};

/** Returns a function that gives the warning for a serial number that any project on this device holds, or null. */
export function useDuplicateCheck(): (candidate: Candidate) => string | null {
  const { t } = useTranslation();
  const reader = useLoadedTables(['equipment', 'projects']);
  return candidate => {
    const duplicate = findDuplicateUnit(
      reader.listRows('equipment'),
      candidate,
    );
    if (!duplicate) {
      return null;
    }
    const serial = duplicate.serial_number;
    const project = reader.getRow('projects', duplicate.project_id);
    return project && project.id !== candidate.project_id
      ? t('commissioning.capture.duplicateElsewhere', {
          serial,
          project: project.name,
        })
      : t('commissioning.capture.duplicate', { serial });
  };
}
