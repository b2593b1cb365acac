import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BrandedScreen,
  Button,
  Columns,
  Notice,
  PasswordField,
} from '../../../shared/components';
import { spacing } from '../../../theme';
import { AccountEmailField } from '../components/CredentialFields';
import { ServerButton } from '../components/ServerButton';
import { useAuthServer } from '../hooks/useAuthServer';
import { useSignInForm } from '../hooks/useSignInForm';
import type { AuthScreenProps } from '../utils/authParams';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signOutReason } = useAuthServer();
  const { form, submission, failureMessage, isRetryable } = useSignInForm();
  const getEmail = () => form.getValues('email');
  return (
    <BrandedScreen
      title={t('auth.signIn')}
      action={
        <ServerButton onPress={() => navigation.navigate('ServerAddress')} />
      }
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t('auth.setup.action')}
            onPress={() => navigation.navigate('CompanySetup')}
          />
          <Button
            variant="secondary"
            label={t('auth.invite.title')}
            onPress={() =>
              navigation.navigate('RedeemCode', {
                purpose: 'invite',
                email: getEmail(),
              })
            }
          />
        </Columns>
      }
    >
      {signOutReason && signOutReason !== 'requested' && (
        <Notice message={t(`auth.sessionEnded.${signOutReason}`)} />
      )}
      <AccountEmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        enterKeyHint="go"
        label={t('auth.password')}
        onSubmitEditing={submission.run}
      />
      <View style={styles.resetLink}>
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() =>
            navigation.navigate('RequestReset', { email: getEmail() })
          }
        />
      </View>
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      <Button
        label={t(isRetryable ? 'common.retry' : 'auth.signIn')}
        disabled={submission.isRunning}
        onPress={submission.run}
      />
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
