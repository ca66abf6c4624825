/** Offers Sign-in the first time that Home opens. */
export function useWelcome() {}
