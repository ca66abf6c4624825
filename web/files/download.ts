import type { Files } from '../../services/files';

function unlessCancelled(error: DOMException) {
  if (error.name !== 'AbortError') {
    throw error;
  }
}

export const download: Files['download'] = async (url, name, type) => {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`The download answered ${response.status}`);
  }
  const files = [new File([await response.blob()], name, { type })];
  const uri = URL.createObjectURL(files[0]);
  return {
    name,
    uri,
    // Every browser prints a PDF from a tab of its own, but not every one from a frame.
    async print() {
      window.open(uri);
    },
    async save() {
      const link = document.createElement('a');
      Object.assign(link, { href: uri, download: name }).click();
    },
    ...(navigator.canShare?.({ files }) && {
      share: () => navigator.share({ files }).catch(unlessCancelled),
    }),
    release: () => URL.revokeObjectURL(uri),
  };
};
