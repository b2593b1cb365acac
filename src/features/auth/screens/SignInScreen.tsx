import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signIn } from '../../../services/api/endpoints/auth.api';
import { getErrorCode } from '../../../services/api/RequestError';
import {
  AppText,
  BrandMark,
  Button,
  PasswordField,
  ScrollBody,
  TextField,
} from '../../../shared/components';
import {
  useAppForm,
  useSessionManager,
  useSessionState,
} from '../../../shared/hooks';
import { createStyles, spacing } from '../../../theme';
import { zSignInRequest } from '../../../types';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const sessionManager = useSessionManager();
  const session = useSessionState();
  const serverUrl = session.status === 'signedOut' ? session.serverUrl : '';
  const form = useAppForm(zSignInRequest, { email: null, password: null });
  const submitCredentials = form.handleSubmit(async credentials => {
    try {
      await sessionManager.startSession(
        serverUrl,
        await signIn(sessionManager.createClient(serverUrl), credentials),
      );
    } catch (error) {
      form.setError('password', {
        message: t(`errors.${getErrorCode(error)}`),
      });
    }
  });
  return (
    <>
      <View style={styles.hero}>
        <BrandMark />
        <AppText variant="display" color="onHeader">
          {t('auth.appName')}
        </AppText>
        <AppText color="headerSecondaryText">{t('auth.tagline')}</AppText>
      </View>
      <ScrollBody>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t('auth.email')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
        />
        <Button label={t('auth.signIn')} onPress={submitCredentials} />
      </ScrollBody>
    </>
  );
}

const useStyles = createStyles(colors => ({
  hero: {
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: colors.header,
  },
}));
