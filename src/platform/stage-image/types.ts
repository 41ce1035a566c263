import type { StyleProp, ViewStyle } from 'react-native'

/** A large picture that is stretched over its box, and whose memory goes when it does. */
export interface StageImageProps {
  /** Its path in app storage, and the address for that. */
  picture: { file: string; uri: string }
  /** The display's pixels across the box. */
  pixelWidth: number
  style: StyleProp<ViewStyle>
  onLoad: () => void
  onError: () => void
}
