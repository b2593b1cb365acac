import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { PendingUpload } from '../../../services/store/queueSlice';
import { useDeviceServices } from '../../../shared/hooks';
import { createStyles, radius, spacing } from '../../../theme';

interface PendingPhotosProps {
  uploads: PendingUpload[];
}

/** Previews files that have not been uploaded. Their rows may not exist, so the gallery cannot show them. */
export function PendingPhotos({ uploads }: PendingPhotosProps) {
  const styles = useStyles();
  return uploads.length === 0 ? null : (
    <View style={styles.grid}>
      {uploads.map(({ fileName }) => (
        <PendingPhoto key={fileName} fileName={fileName} />
      ))}
    </View>
  );
}

function PendingPhoto({ fileName }: Pick<PendingUpload, 'fileName'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoFiles } = useDeviceServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    photoFiles.findPhotoUri(fileName).then(setUri, () => setUri(null));
  }, [photoFiles, fileName]);
  return uri ? (
    <Image
      alt={t('enums.TableName.photos')}
      source={{ uri }}
      resizeMethod="resize"
      style={styles.photo}
    />
  ) : (
    <View style={styles.photo} />
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: {
    width: 96,
    height: 96,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
}));
