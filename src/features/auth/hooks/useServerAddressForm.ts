import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatServerUrl, parseServerUrl } from '../../../domain/serverUrls';
import { checkHealth } from '../../../services/api/endpoints/health.api';
import { useAppForm, useSessionManager } from '../../../shared/hooks';
import { useAuthServer } from './useAuthServer';

const addressSchema = z.object({ address: z.string() });

export type AddressValues = z.output<typeof addressSchema>;

/** Stores the typed address once a Sunwright server has answered there, and then calls onConnect. */
export function useServerAddressForm(onConnect?: () => void) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const form = useAppForm(addressSchema, {
    address: formatServerUrl(useAuthServer().serverUrl) || null,
  });
  const rejectAddress = (message: string) =>
    form.setError('address', { message });

  const connectToServer = async ({ address }: AddressValues) => {
    const serverUrl = parseServerUrl(address);
    if (!serverUrl) {
      rejectAddress(t('auth.server.malformed'));
    } else if (!__DEV__ && !serverUrl.startsWith('https:')) {
      rejectAddress(t('auth.server.insecure'));
    } else if (await checkHealth(sessionManager.createClient(serverUrl))) {
      await sessionManager
        .setServerUrl(serverUrl)
        .then(onConnect, () => rejectAddress(t('common.saveFailed')));
    } else {
      rejectAddress(t('auth.server.unreachable'));
    }
  };
  return { form, connectToServer };
}
