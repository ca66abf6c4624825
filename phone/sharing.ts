import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../services/sharing';

export const sharing: Sharing = {
  copy: async text => Clipboard.setString(text),
  // Android's sheet drops `url`, and iOS previews only a link that is given as one.
  send: ({ title, url }) =>
    Platform.OS === 'ios'
      ? Share.share({ url }, { subject: title })
      : Share.share({ title, message: url }),
};
