import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../src/services/api/client';
import {
  confirmReset,
  setUpCompany,
  signIn,
} from '../../src/services/api/endpoints/auth.api';
import { inviteUser } from '../../src/services/api/endpoints/users.api';
import { RequestError } from '../../src/services/api/RequestError';
import type { ErrorCode, NewCompany, Role, Session } from '../../src/types';
import { ApiUser } from './ApiUser';

/** The password of every demo and test login. */
export const DEMO_PASSWORD = 'sunny-roofs';

const ADMIN_NAME = 'Maya Ortiz';
const MAIL_POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 20_000;

/** Returns the code in the newest mail to email in the dev mailbox, once it differs from revokedCode. */
export async function waitForMailedCode(
  serverUrl: string,
  email: string,
  revokedCode?: string,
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
    if (code && code !== revokedCode) {
      return code;
    }
  }
  throw new Error(`No code reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

/** Returns the result of request, or null if the server refuses it with errorCode. */
export function ignoreErrorCode<Result>(
  errorCode: ErrorCode,
  request: Promise<Result>,
): Promise<Result | null> {
  return request.catch((error: unknown) => {
    if (error instanceof RequestError && error.code === errorCode) {
      return null;
    }
    throw error;
  });
}

/** Returns firstname@emailDomain. */
export function buildEmail(name: string, emailDomain: string): string {
  return `${name.split(' ')[0].toLowerCase()}@${emailDomain}`;
}

function trySignIn(serverUrl: string, email: string): Promise<Session | null> {
  return ignoreErrorCode(
    'invalid_credentials',
    signIn(createApiClient(serverUrl), { email, password: DEMO_PASSWORD }),
  );
}

/** A company that is set up and staffed through the public API. */
export class ApiCompany {
  readonly id: string;
  readonly admin: ApiUser;

  private constructor(
    readonly serverUrl: string,
    readonly emailDomain: string,
    adminSession: Session,
  ) {
    this.id = adminSession.company.id;
    this.admin = new ApiUser(serverUrl, adminSession);
  }

  static async setUp(
    serverUrl: string,
    emailDomain: string,
    company: NewCompany,
  ): Promise<ApiCompany> {
    const session = await setUpCompany(createApiClient(serverUrl), {
      company,
      user: {
        name: ADMIN_NAME,
        email: buildEmail(ADMIN_NAME, emailDomain),
        password: DEMO_PASSWORD,
      },
    });
    return new ApiCompany(serverUrl, emailDomain, session);
  }

  /** Returns the company that was set up with emailDomain, or null if its admin cannot sign in. */
  static async find(
    serverUrl: string,
    emailDomain: string,
  ): Promise<ApiCompany | null> {
    const session = await trySignIn(
      serverUrl,
      buildEmail(ADMIN_NAME, emailDomain),
    );
    return session && new ApiCompany(serverUrl, emailDomain, session);
  }

  /** Returns the user who was added with name, or null if they cannot sign in. */
  async findUser(name: string): Promise<ApiUser | null> {
    const session = await trySignIn(
      this.serverUrl,
      buildEmail(name, this.emailDomain),
    );
    return session && new ApiUser(this.serverUrl, session);
  }

  /** Invites a user and accepts the invite. */
  async addUser(role: Role, name: string): Promise<ApiUser> {
    const email = buildEmail(name, this.emailDomain);
    await inviteUser(this.admin.api, { name, email, role });
    return new ApiUser(this.serverUrl, await this.acceptInvite(email));
  }

  /** After a repeated invite, the newest mail holds the revoked code until the next one is delivered. */
  private async acceptInvite(
    email: string,
    revokedCode?: string,
  ): Promise<Session> {
    const code = await waitForMailedCode(this.serverUrl, email, revokedCode);
    const session = await ignoreErrorCode(
      'invalid_code',
      confirmReset(createApiClient(this.serverUrl), {
        email,
        code,
        password: DEMO_PASSWORD,
      }),
    );
    return session ?? this.acceptInvite(email, code);
  }
}
