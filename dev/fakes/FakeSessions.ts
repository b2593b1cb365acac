import type { Company, Session, User } from '../../src/types';
import type { FakeDatabase } from './FakeDatabase';
import { HttpError } from './FakeTransport';

export const FAKE_PASSWORD = 'correct-password';
/** The code of every reset and invite. */
const FAKE_CODE = 'ABCD-2345';

/** Issues and checks the fake server's tokens. */
export class FakeSessions {
  private readonly userIdsByAccessToken = new Map<string, string>();
  private readonly userIdsByRefreshToken = new Map<string, string>();
  private sessionCount = 0;

  constructor(
    private readonly database: FakeDatabase,
    private readonly company: Company,
  ) {}

  createSession(user: User): Session {
    this.sessionCount += 1;
    const session = {
      access_token: `access-${this.sessionCount}`,
      refresh_token: `refresh-${this.sessionCount}`,
      user: this.requireActiveUser(user.id),
      company: this.company,
    };
    this.userIdsByAccessToken.set(session.access_token, user.id);
    this.userIdsByRefreshToken.set(session.refresh_token, user.id);
    return session;
  }

  signIn(email: string, password: string): Session {
    const user = this.findUser(email);
    if (!user || password !== FAKE_PASSWORD) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return this.createSession(user);
  }

  redeemCode(email: string, code: string): Session {
    const user = this.findUser(email);
    if (!user || code !== FAKE_CODE) {
      throw new HttpError(400, 'invalid_code');
    }
    return this.createSession(user);
  }

  refreshSession(refreshToken: string): Session {
    return this.createSession(
      this.requireActiveUser(this.userIdsByRefreshToken.get(refreshToken)),
    );
  }

  revokeRefreshToken(refreshToken: string): void {
    this.userIdsByRefreshToken.delete(refreshToken);
  }

  authenticateUser(accessToken: string): User {
    return this.requireActiveUser(this.userIdsByAccessToken.get(accessToken));
  }

  /** Makes every device refresh its tokens. */
  expireAccessTokens(): void {
    this.userIdsByAccessToken.clear();
  }

  /** Makes every device sign in again. */
  expireSessions(): void {
    this.expireAccessTokens();
    this.userIdsByRefreshToken.clear();
  }

  private findUser(email: string): User | undefined {
    return this.database.listRows('users').find(user => user.email === email);
  }

  private requireActiveUser(userId = ''): User {
    const user = this.database.getRow('users', userId);
    if (!user?.active) {
      throw new HttpError(401, user ? 'account_deactivated' : 'unauthorized');
    }
    return user;
  }
}
