import { z } from 'zod';

import {
  deleteSession,
  Theme,
  type Account,
  type SessionResponse,
  type Subscription,
} from '@/services/api/generated';
import * as schemas from '@/services/api/generated/schemas';
import { setSessionToken } from '@/services/api/http-client';
import { ObservableStore } from '@/services/observable-store';
import type { Services } from '@/services/services';
import { UserStorage } from '@/services/user-storage';

const CREDENTIALS_KEY = 'credentials';
const PROFILE_KEY = 'profile';

const credentialsSchema = z.object({ token: z.string(), userId: z.string() });
const profileSchema = z.object({
  account: schemas.Account,
  subscription: schemas.Subscription.nullable(),
  unsentTheme: z.enum(Theme).nullable(),
});

/** The part of a session that is cached from the server. */
interface Profile {
  account: Account;
  subscription: Subscription | null;
  /** A theme chosen on this device that the server has not acknowledged. */
  unsentTheme: Theme | null;
}

export interface Session extends Profile {
  token: string;
  storage: UserStorage;
}

export interface SessionState {
  /** `expired` is signed out because the server rejected the token. */
  status: 'restoring' | 'signed_in' | 'signed_out' | 'expired';
  session: Session | null;
}

/** Holds the current session and persists it: the token in the secure store, the rest per user. */
export class SessionStore extends ObservableStore<SessionState> {
  constructor(private readonly services: Pick<Services, 'secureStore' | 'fileStore'>) {
    super({ status: 'restoring', session: null });
  }

  readonly getSession = (): Session | null => this.getState().session;

  /** Loads the stored session without a network call. An unreadable one counts as none. */
  async restore(): Promise<void> {
    const session = await this.readStoredSession().catch(() => null);
    this.switchSession({ status: session ? 'signed_in' : 'signed_out', session });
  }

  readonly signIn = async ({ token, account }: SessionResponse): Promise<void> => {
    const storage = new UserStorage(account.id);
    // The refresh that follows a sign-in fetches the subscription.
    const profile: Profile = { account, subscription: null, unsentTheme: null };
    await storage.write(PROFILE_KEY, profile);
    const credentials = JSON.stringify({ token, userId: account.id });
    await this.services.secureStore.setItemAsync(CREDENTIALS_KEY, credentials);
    this.switchSession({ status: 'signed_in', session: { ...profile, token, storage } });
  };

  /** Ends `session` and deletes its user's data from this device. Works offline. */
  async signOut({ token, storage }: Session): Promise<void> {
    await this.services.secureStore.deleteItemAsync(CREDENTIALS_KEY);
    this.switchSession({ status: 'signed_out', session: null });
    // If revocation fails, the discarded token expires on the server.
    deleteSession({ headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
    await storage.removeAll();
    await this.services.fileStore.deleteDirectory(storage.directory);
  }

  /** Ends the session after a 401. The user's queue and photos stay for their next sign-in. */
  async expire(): Promise<void> {
    if (this.getSession()) {
      this.switchSession({ status: 'expired', session: null });
      await this.services.secureStore.deleteItemAsync(CREDENTIALS_KEY);
    }
  }

  updateProfile(changes: Partial<Profile>): void {
    const previousSession = this.getSession();
    if (!previousSession) {
      return;
    }
    const session = { ...previousSession, ...changes };
    this.setState({ session });
    const { token, storage, ...profile } = session;
    // The profile is fetched again at each start, so a failed write only leaves it out of date.
    storage.write(PROFILE_KEY, profile).catch(() => {});
  }

  private async readStoredSession(): Promise<Session | null> {
    const credentials = await this.services.secureStore.getItemAsync(CREDENTIALS_KEY);
    if (credentials === null) {
      return null;
    }
    const { token, userId } = credentialsSchema.parse(JSON.parse(credentials));
    const storage = new UserStorage(userId);
    // iOS keeps the keychain across a reinstall, so there can be a token without a profile.
    const profile = await storage.read(PROFILE_KEY, profileSchema);
    return profile && { ...profile, token, storage };
  }

  private switchSession(state: SessionState): void {
    setSessionToken(state.session?.token ?? null);
    this.setState(state);
  }
}
