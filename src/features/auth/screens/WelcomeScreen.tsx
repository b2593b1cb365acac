import { useTranslation } from 'react-i18next';
import { BrandedScreen, Button } from '../../../shared/components';
import { useSingleFlight } from '../../../shared/hooks';
import { ServerAddressField } from '../components/ServerAddressField';
import { useServerAddressForm } from '../hooks/useServerAddressForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { form, connectToServer } = useServerAddressForm();
  const submission = useSingleFlight(form.handleSubmit(connectToServer));
  return (
    <BrandedScreen title={t('auth.server.welcomeTitle')}>
      <ServerAddressField
        form={form}
        enterKeyHint="go"
        onSubmitEditing={submission.run}
      />
      <Button
        label={t('auth.server.connect')}
        disabled={submission.isRunning}
        onPress={submission.run}
      />
    </BrandedScreen>
  );
}
