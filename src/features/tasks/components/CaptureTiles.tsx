import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOpenTask } from '../../../domain/tasks';
import { buildInsert } from '../../../services/sync';
import {
  AppText,
  Card,
  Columns,
  Icon,
  type Action,
} from '../../../shared/components';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import type { Task } from '../../../types';
import { AddPhotosCamera, getTaskPhotoOwner } from '../../photos';
import { getTaskReference } from '../utils/workChanges';
import { TextSheet } from './TextSheet';

interface CaptureTilesProps {
  task: Task;
}

/** The four things that a crew records on site: photos, materials, serial numbers and notes. */
export function CaptureTiles({ task }: CaptureTilesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const [openInput, setOpenInput] = useState<'camera' | 'note'>();
  const closeInput = () => setOpenInput(undefined);
  return (
    <>
      <Columns gap={spacing.sm}>
        <CaptureTile
          icon="camera-outline"
          label={t('tasks.capture.photo')}
          onPress={() => setOpenInput('camera')}
        />
        {allowedRoutes.has('MaterialUsageForm') && (
          <CaptureTile
            icon="cube-outline"
            label={t('tasks.capture.materials')}
            onPress={() =>
              navigation.navigate('MaterialUsageForm', { taskId: task.id })
            }
          />
        )}
        {allowedRoutes.has('SerialCapture') && isOpenTask(task) && (
          <CaptureTile
            icon="barcode-outline"
            label={t('tasks.capture.serials')}
            onPress={() =>
              navigation.navigate('SerialCapture', {
                projectId: task.project_id,
                taskId: task.id,
              })
            }
          />
        )}
        <CaptureTile
          icon="create-outline"
          label={t('tasks.capture.note')}
          onPress={() => setOpenInput('note')}
        />
      </Columns>
      {openInput === 'camera' && (
        <AddPhotosCamera
          owner={getTaskPhotoOwner(task)}
          title={task.title}
          onClose={closeInput}
        />
      )}
      {openInput === 'note' && (
        <TextSheet
          taskId={task.id}
          title={t('tasks.notes.add')}
          label={t('tasks.capture.note')}
          hint={t('tasks.notes.hint')}
          successMessage={t('tasks.notes.saved')}
          buildChange={body =>
            buildInsert('task_notes', { ...getTaskReference(task), body })
          }
          onClose={closeInput}
        />
      )}
    </>
  );
}

function CaptureTile({ icon, label, onPress }: Required<Action>) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color="primary" />
      <AppText
        variant="label"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
