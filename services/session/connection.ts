import { OFFLINE, Refusal, UNREACHABLE } from '../../model/Refusal';
import type { Backend } from '../backend';
import type { Parts } from '../parts';

const NO_SERVER = 'This version of Tonequilt works on this device only.';

/** Loads the back end once, when it is first wanted. */
export function createConnection(
  { connect, online }: Parts,
  onLoad: (backend: Backend) => void,
) {
  let loading: Promise<Backend> | undefined;

  async function load() {
    if (!connect) {
      throw new Refusal(NO_SERVER);
    }
    loading ??= connect().then(
      backend => {
        onLoad(backend);
        return backend;
      },
      () => {
        loading = undefined;
        throw new Refusal(UNREACHABLE);
      },
    );
    return loading;
  }

  async function reach() {
    if (connect && !online.get()) {
      throw new Refusal(OFFLINE);
    }
    return load();
  }

  return { load, reach };
}
