import { OFFLINE, Refusal } from '../../model/Refusal';
import { newUser } from '../../model/user';
import { phoneParts } from '../../phone/parts';
import { mountPhone } from './mount';

export const away = () => Promise.reject(new Refusal(OFFLINE));

const userOn = plan =>
  newUser({
    id: 'owner',
    email: 'one@example.com',
    displayName: 'One',
    plan,
    createdAt: 0,
  });

/** Signs anyone in, and has only these calls. The real one is tested against the emulators. */
export function backendOn(plan, calls = {}) {
  const user = userOn(plan);
  const unreachable = new Proxy({}, { get: () => away });
  let id;
  return {
    auth: {
      userId: async () => id,
      onChange() {},
      signIn: jest.fn(async () => (id = user.id)),
    },
    profile: { read: async () => user },
    call: async (name, input) => (calls[name] ?? away)(input),
    community: unreachable,
    records: unreachable,
  };
}

/** Opens Home for someone who signed in on an earlier run. */
export async function mountMember(backend) {
  await backend.auth.signIn();
  const user = JSON.stringify(await backend.profile.read());
  await phoneParts().storage.setItem('session/account', user);
  return mountPhone({ connect: async () => backend });
}
