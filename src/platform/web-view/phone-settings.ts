// The props that every view on a phone shares, so that two views of a page lay it out alike.
import { Platform } from 'react-native'
import type { WebViewProps } from 'react-native-webview'

/** A projector needs a site's desktop layout. Each system names the engine that it really has. */
const DESKTOP_AGENT = Platform.select({
  ios: 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Safari/605.1.15',
  default:
    'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0 Safari/537.36',
})

export const PHONE_SETTINGS = {
  // An address outside this list would be handed to another app unasked.
  originWhitelist: ['*'],
  // Otherwise Android opens a new window in a view that nobody can see.
  setSupportMultipleWindows: false,
  mediaCapturePermissionGrantType: 'deny',
  geolocationEnabled: false,

  userAgent: DESKTOP_AGENT,
  // The desktop mode of iOS may ignore the viewport that the page script sets.
  contentMode: 'mobile',
  scalesPageToFit: true,
  textZoom: 100,
  setBuiltInZoomControls: false,
  // The type also allows a string, on which Android's native view throws.
  dataDetectorTypes: ['none'],
  allowsLinkPreview: false,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: 'never',
  bounces: false,
  overScrollMode: 'never',
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,

  mediaPlaybackRequiresUserAction: false,
  allowsInlineMediaPlayback: true,
  allowsPictureInPictureMediaPlayback: false,
  allowsProtectedMedia: true,
} satisfies WebViewProps
