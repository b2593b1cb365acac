import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBucketKey } from '../../../services/store/buckets';
import { AppText } from '../../../shared/components';
import { useFormatter, usePartitionRows, useRow } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { Photo } from '../../../types';

interface PhotoCaptionProps {
  photo: Photo;
}

/** What photo shows, who took it and when. */
export function PhotoCaption({ photo }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const author = useRow('users', photo.user_id);
  const task = useRow('tasks', photo.owner_id);
  const checklistItem = usePartitionRows(
    'checklist_items',
    getBucketKey('photos', photo),
  ).find(item => item.id === photo.checklist_item_id);
  return (
    <View style={styles.caption}>
      <AppText variant="strong" align="center" numberOfLines={1}>
        {checklistItem?.label ??
          task?.title ??
          t(`enums.PhotoOwnerType.${photo.owner_type}`)}
      </AppText>
      <AppText variant="secondary" align="center">
        {joinLabels(author?.name, formatDateTime(photo.taken_at))}
      </AppText>
      {!photo.uploaded && (
        <AppText variant="secondary" color="warning" align="center">
          {t('photos.pending')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
