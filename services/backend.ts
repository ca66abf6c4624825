import type { CallInput, CallName, CallOutput } from '../model/calls';
import type { Prefs } from '../model/prefs';
import type { User } from '../model/user';
import type { createCommunity } from './firebase/community';
import type { createRecords } from './firebase/records';

export interface Login {
  /** Who is signed in, once the saved sign-in has been read. */
  userId(): Promise<string | undefined>;
  /** Also tells of a change made in another browser tab. */
  onChange(listener: () => void): void;
  /** Each way in gives the user's id. */
  signUp(email: string, password: string): Promise<string>;
  signIn(email: string, password: string): Promise<string>;
  signInWithToken(token: string): Promise<string>;
  setPassword(password: string): Promise<void>;
  signOut(): Promise<void>;
}

export type Call = <Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
) => Promise<CallOutput<Name>>;

export interface Profile {
  /** Nothing if the record is missing, or this session may not read it. */
  read(id: string): Promise<User | undefined>;
  rename(id: string, displayName: string): Promise<void>;
  setPrefs(id: string, change: Partial<Prefs>): Promise<void>;
}

/** The server, as the app sees it. Out of reach, everything rejects with `Refusal(UNREACHABLE)`. */
export interface Backend {
  auth: Login;
  call: Call;
  profile: Profile;
  community: ReturnType<typeof createCommunity>;
  records: ReturnType<typeof createRecords>;
}
