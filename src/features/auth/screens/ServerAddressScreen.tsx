import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../../shared/components';
import { ServerAddressField } from '../components/ServerAddressField';
import { useServerAddressForm } from '../hooks/useServerAddressForm';
import type { AuthScreenProps } from '../utils/authParams';

export function ServerAddressScreen({
  navigation,
}: AuthScreenProps<'ServerAddress'>) {
  const { t } = useTranslation();
  const { form, connectToServer } = useServerAddressForm(navigation.goBack);
  return (
    <FormScreen
      title={t('auth.server.title')}
      form={form}
      submitLabel={t('auth.server.connect')}
      onSubmit={connectToServer}
    >
      <Card>
        <ServerAddressField form={form} />
      </Card>
    </FormScreen>
  );
}
