import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as newId } from 'uuid';
import type { Files } from '../../services/files';

/** From this version on, writing to Downloads needs no permission. */
const ANDROID_10 = 29;

/** The picker of iOS's Files rejects when it is dismissed, whatever `failOnCancel` says. */
function unlessCancelled(error: { code?: string }) {
  if (error.code !== 'CANCELLED') {
    throw error;
  }
}

export const download: Files['download'] = async (url, name, type) => {
  // Other apps show a file by its own name, so each gets a folder to have it in.
  const folder = `${BlobUtil.fs.dirs.CacheDir}/${newId()}`;
  const path = `${folder}/${name}`;
  const { status } = (await BlobUtil.config({ path }).fetch('GET', url)).info();
  if (status !== 200) {
    throw new Error(`The download answered ${status}`);
  }
  const uri = `file://${folder}/${encodeURIComponent(name)}`;
  async function offer(saveToFiles: boolean) {
    const options = { url: uri, type, saveToFiles, failOnCancel: false };
    await Share.open(options).catch(unlessCancelled);
  }
  return {
    name,
    uri,
    share: () => offer(false),
    // iOS prints from its share sheet, and Android from its PDF viewer.
    async print() {
      await (Platform.OS === 'android'
        ? BlobUtil.android.actionViewIntent(path, type)
        : offer(false));
    },
    async save() {
      if (Platform.OS !== 'android' || Platform.Version < ANDROID_10) {
        return offer(true);
      }
      const entry = { name, path, parentFolder: '', mimeType: type };
      await BlobUtil.MediaCollection.copyToMediaStore(entry, 'Download', path);
      return 'Downloads';
    },
    release() {
      // The system clears whatever is left in the cache.
      BlobUtil.fs.unlink(folder).catch(() => {});
    },
  };
};
