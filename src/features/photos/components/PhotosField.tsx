import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  FieldFrame,
  Icon,
  Touchable,
  type FieldProps,
} from '../../../shared/components';
import { createStyles, radius } from '../../../theme';
import { PhotoCamera } from './PhotoCamera';
import { TileGrid } from './TileGrid';

/** Holds an array of temporary image URIs, for useSavePhotos to queue with the form's row. */
export function PhotosField<Draft extends FieldValues, Values>({
  control,
  name,
  ...frameProps
}: FieldProps<Draft, Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const uris: string[] = field.value;
  const addUris = (newUris: string[]) => {
    field.onChange([...uris, ...newUris]);
    return true;
  };
  const removeUri = (removedIndex: number) =>
    field.onChange(uris.filter((_, index) => index !== removedIndex));
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <TileGrid onAdd={() => setIsCameraOpen(true)}>
        {uris.map((uri, index) => (
          <View key={index}>
            <Image
              aria-hidden
              source={{ uri }}
              resizeMethod="resize"
              style={styles.image}
            />
            <Touchable
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => removeUri(index)}
              style={styles.removeButton}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={16} color="onMedia" />
              </View>
            </Touchable>
          </View>
        ))}
      </TileGrid>
      {isCameraOpen && (
        <PhotoCamera onAdd={addUris} onClose={() => setIsCameraOpen(false)} />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  image: { aspectRatio: 1, borderRadius: radius.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
  },
  removeDisc: {
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.media,
  },
}));
