import { useTranslation } from 'react-i18next';
import { formatServerUrl } from '../../../domain/serverUrls';
import { inviteUser } from '../../../services/api/endpoints/users.api';
import { useSyncClient } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';
import type { InviteRequest } from '../../../types';

/** Returns a function that mails an invite and pulls the invited user's row. It rejects with a RequestError. */
export function useSendInvite(): (request: InviteRequest) => Promise<void> {
  const { t } = useTranslation();
  const client = useSyncClient();
  return async request => {
    await inviteUser(client.api, {
      ...request,
      server_address: formatServerUrl(client.account.serverUrl),
    });
    showToast('success', t('users.invite.sent', { email: request.email }));
    client.requestSync();
  };
}
