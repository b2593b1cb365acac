import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../src/services/api/client';
import {
  confirmReset,
  setUpCompany,
} from '../../src/services/api/endpoints/auth.api';
import { inviteUser } from '../../src/services/api/endpoints/users.api';
import type { NewCompany, Role } from '../../src/types';
import { ApiUser } from './ApiUser';

/** The password of every demo and test login. */
export const DEMO_PASSWORD = 'sunny-roofs';

const MAIL_POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 20_000;

/** Returns the code in the newest mail to email in the dev mailbox. */
export async function waitForMailedCode(
  serverUrl: string,
  email: string,
): Promise<string> {
  const client = createApiClient(serverUrl);
  for (
    const deadline = Date.now() + MAIL_TIMEOUT_MS;
    Date.now() < deadline;
    await sleep(MAIL_POLL_INTERVAL_MS)
  ) {
    const [mail] = await client.request<{ text: string }[]>({
      url: '/dev/mailbox',
      params: { to: email },
    });
    const code = mail?.text.match(/[0-9A-Z]{4}-[0-9A-Z]{4}/)?.[0];
    if (code) {
      return code;
    }
  }
  throw new Error(`No code reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

/** A company that is set up and staffed through the public API. A user's email is firstname@emailDomain. */
export class ApiCompany {
  private constructor(
    readonly id: string,
    readonly admin: ApiUser,
    readonly serverUrl: string,
    readonly emailDomain: string,
  ) {}

  static async setUp(
    serverUrl: string,
    emailDomain: string,
    company: NewCompany,
  ): Promise<ApiCompany> {
    const user = {
      name: 'Maya Ortiz',
      email: `maya@${emailDomain}`,
      password: DEMO_PASSWORD,
    };
    const session = await setUpCompany(createApiClient(serverUrl), {
      company,
      user,
    });
    return new ApiCompany(
      session.company.id,
      new ApiUser(serverUrl, session),
      serverUrl,
      emailDomain,
    );
  }

  /** Invites a user and accepts the invite. */
  async addUser(role: Role, name: string): Promise<ApiUser> {
    const email = `${name.split(' ')[0].toLowerCase()}@${this.emailDomain}`;
    await inviteUser(this.admin.api, { name, email, role });
    const code = await waitForMailedCode(this.serverUrl, email);
    return new ApiUser(
      this.serverUrl,
      await confirmReset(createApiClient(this.serverUrl), {
        email,
        code,
        password: DEMO_PASSWORD,
      }),
    );
  }
}
