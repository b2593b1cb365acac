import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CHECKED_ANSWER,
  isFailedItem,
  isOutOfRange,
} from '../../../domain/checklists';
import { buildUpdate } from '../../../services/sync';
import {
  AppText,
  Badge,
  IconTile,
  ListRow,
  SignatureView,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Task } from '../../../types';
import { AddPhotosCamera, getTaskPhotoOwner } from '../../photos';
import type { ChecklistEntry } from '../hooks/useChecklist';
import { useSaveTaskChanges } from '../hooks/useSaveTaskChanges';
import {
  CHECKLIST_ICONS,
  describeItemState,
  formatMeasurement,
} from '../utils/checklistText';
import { AnswerSheet } from './AnswerSheet';
import { CHECKLIST_MARK_SIZE, ChecklistMark } from './ChecklistMark';

interface ChecklistRowProps {
  task: Task;
  entry: ChecklistEntry;
  canAnswer: boolean;
  /** A control at the right. */
  action?: ReactNode;
}

/** One checklist item. A tap toggles a check, opens the camera or asks for the answer. */
export function ChecklistRow({
  task,
  entry,
  canAnswer,
  action,
}: ChecklistRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveChanges = useSaveTaskChanges(task.id);
  const [isAnswering, setIsAnswering] = useState(false);
  const { item } = entry;
  const { kind, answer } = item;
  const closeInput = () => setIsAnswering(false);

  const saveAnswer = async (newAnswer: string | null) => {
    if (
      await saveChanges([
        buildUpdate('checklist_items', item, {
          answer: newAnswer,
          skip_reason: null,
        }),
      ])
    ) {
      closeInput();
    }
  };
  const answerItem = () =>
    kind === 'check'
      ? saveAnswer(answer ? null : CHECKED_ANSWER)
      : setIsAnswering(true);

  const renderTrailing = () => {
    if (kind === 'pass_fail' && answer) {
      return isFailedItem(item) ? (
        <Badge label={t('tasks.answer.fail')} tone="danger" />
      ) : (
        <Badge label={t('tasks.answer.pass')} tone="success" />
      );
    }
    const showsKind = canAnswer && !answer && !action && kind !== 'check';
    // An empty view keeps ListRow from adding a chevron.
    return showsKind ? <IconTile icon={CHECKLIST_ICONS[kind]} /> : <View />;
  };

  const longText = (kind === 'text' && answer) || item.skip_reason;
  return (
    <>
      <ListRow
        leading={<ChecklistMark item={item} />}
        title={item.label}
        subtitle={describeItemState(entry, formatter, t)}
        subtitleColor={
          isOutOfRange(item) || item.skip_reason ? 'warning' : undefined
        }
        value={
          kind === 'number' && answer
            ? formatMeasurement(answer, item, formatter)
            : undefined
        }
        trailing={renderTrailing()}
        action={action}
        isUntruncated
        onPress={canAnswer ? answerItem : undefined}
      />
      {longText ? (
        <AppText color="secondaryText" style={styles.detail}>
          {longText}
        </AppText>
      ) : null}
      {kind === 'signature' && answer ? (
        <View style={styles.detail}>
          <SignatureView path={answer} height={64} />
        </View>
      ) : null}
      {isAnswering &&
        (kind === 'photo' ? (
          <AddPhotosCamera
            owner={getTaskPhotoOwner(task)}
            title={item.label}
            checklistItemId={item.id}
            onClose={closeInput}
          />
        ) : (
          <AnswerSheet item={item} onSave={saveAnswer} onClose={closeInput} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  detail: {
    marginTop: -spacing.sm,
    marginBottom: spacing.md,
    marginLeft: CHECKLIST_MARK_SIZE + spacing.md,
  },
});
