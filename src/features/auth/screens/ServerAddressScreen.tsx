import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../../shared/components';
import { useCloseScreen } from '../../../shared/hooks';
import { ServerAddressField } from '../components/ServerAddressField';
import { useServerAddressForm } from '../hooks/useServerAddressForm';

export function ServerAddressScreen() {
  const { t } = useTranslation();
  const { form, connectToServer } = useServerAddressForm(useCloseScreen());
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
