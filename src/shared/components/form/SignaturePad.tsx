import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createStyles, radius, spacing } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SignatureStrokes } from '../ui/SignatureView';
import {
  FieldFrame,
  type FieldLabelProps,
  type FieldProps,
} from './FieldFrame';
import { useStrokeCapture } from './useStrokeCapture';

interface SignaturePadProps extends FieldLabelProps {
  /** SVG path data of M and L commands, or null when blank. */
  value: string | null;
  error?: string;
  /** Called after each stroke, and with null after Clear. */
  onChange(value: string | null): void;
}

/** A canvas to sign on with a finger. It is not bound to a form. A ScrollBody around it stays still during a stroke. */
function SignaturePad({ value, onChange, ...frameProps }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeStroke, panHandlers } = useStrokeCapture(stroke =>
    onChange((value ?? '') + stroke),
  );
  const path = (value ?? '') + activeStroke;
  const { label, error } = frameProps;

  // On iOS, a stroke to the right would otherwise start the back gesture. In a sheet there is no screen.
  const navigation = useContext(NavigationContext);
  useLayoutEffect(
    () => navigation?.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  return (
    <FieldFrame {...frameProps}>
      <View>
        <View
          accessible
          role="img"
          aria-label={t('common.signature.pad')}
          style={[styles.canvas, Boolean(error) && styles.invalid]}
          {...panHandlers}
        >
          <View style={[StyleSheet.absoluteFill, styles.content]}>
            {path ? (
              <Svg width="100%" height="100%">
                <SignatureStrokes path={path} />
              </Svg>
            ) : (
              <>
                <Icon name="pencil-outline" size={24} />
                <AppText variant="secondary">
                  {t('common.signature.prompt')}
                </AppText>
              </>
            )}
          </View>
        </View>
        {value !== null && (
          <View style={styles.clear}>
            <Button
              variant="text"
              label={t('common.clear')}
              accessibilityLabel={t('common.clearField', { label })}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

export function SignatureField<Draft extends FieldValues, Values>({
  control,
  name,
  ...padProps
}: FieldProps<Draft, Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SignaturePad
      {...padProps}
      value={field.value ?? null}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

const useStyles = createStyles(colors => ({
  canvas: {
    height: 190,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', top: 0, right: spacing.sm },
}));
