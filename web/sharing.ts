import { Refusal } from '../model/Refusal';
import type { Sharing } from '../services/sharing';

const send: Sharing['send'] = link =>
  navigator.share(link).catch((error: Error) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });

export const sharing: Sharing = {
  async copy(text) {
    try {
      await navigator.clipboard.writeText(text);
    } catch {
      throw new Refusal(
        "The browser didn't allow copying. Select the link and copy it yourself.",
      );
    }
  },
  send: 'share' in navigator ? send : undefined,
};
