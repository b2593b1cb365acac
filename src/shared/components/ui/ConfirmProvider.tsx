import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles, radius, spacing } from '../../../theme';
import { ConfirmContext, type Confirmation } from '../../hooks/useConfirm';
import { Columns } from '../layout/Columns';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { OverlayHost } from './OverlayHost';

interface OpenConfirmation extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

interface ConfirmProviderProps {
  children: ReactNode;
}

/** Shows the dialogs that useConfirm requests. */
export function ConfirmProvider({ children }: ConfirmProviderProps) {
  const [openConfirmation, setOpenConfirmation] =
    useState<OpenConfirmation | null>(null);
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>(resolve => {
        setOpenConfirmation({
          ...confirmation,
          onAnswer: isConfirmed => {
            setOpenConfirmation(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {openConfirmation && <ConfirmDialog {...openConfirmation} />}
      </OverlayHost>
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  icon,
  tone,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: OpenConfirmation) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay alignment="center" onDismiss={() => onAnswer(false)}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <IconTile icon={icon} tone={tone} discSize={64} />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
        <Columns>
          <Button
            variant="secondary"
            label={
              cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok')
            }
            onPress={() => onAnswer(false)}
          />
          {confirmLabel && (
            <Button
              variant={tone === 'danger' ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          )}
        </Columns>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));
