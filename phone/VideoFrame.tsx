import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import styled from 'styled-components/native';
import type { VideoFrameProps } from '../services/video';

/** YouTube asks an app for its store id as an https Referer, and shows error 153 without one. */
const REFERER = 'https://app.tonequilt/';

/** The library hands whatever misses its list to the system, so all passes, and our guard decides. */
const ANY_ORIGIN = ['*'];

const Screen = styled(WebView)`
  background-color: ${({ theme }) => theme.well};
`;

const playerOf = (address: string) => address.split(/[?#]/)[0];

/** A link in the player, such as "Watch on YouTube", opens outside the app. */
function openOutside(address: string) {
  if (address.startsWith('https://')) {
    Linking.openURL(address);
  }
}

export function VideoFrame({ address, title }: VideoFrameProps) {
  return (
    <Screen
      aria-label={title}
      source={{ uri: address, headers: { Referer: REFERER } }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        // iOS also asks about the player's own inner frames.
        isTopFrame === false
          ? /^(?:https|about):/.test(url)
          : playerOf(url) === playerOf(address)
      }
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
    />
  );
}
