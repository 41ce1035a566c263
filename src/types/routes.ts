// Every route and its parameters.
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabRoutes = {
  Library: undefined
  Bookmarks: undefined
  Devices: undefined
}

/** Where new slides go: after `afterSlideId`, or at the end. */
export interface Placement {
  presentationId: string
  afterSlideId?: string
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Editor: { presentationId: string }
  SlideDetail: { presentationId: string; slideId: string }
  /** Adds a slide at `placement`, changes `slideId`, or with neither asks which deck gets it. */
  Browser: { url?: string; placement?: Placement; slideId?: string }
  PickBookmark: { placement: Placement }
  ImportBookmarks: undefined
  PresetTool: {
    presentationId: string
    slideId: string
    kind: 'crop' | 'highlight'
    presetId?: string
  }
  OutputFormat: { presentationId: string }
  Present: { presentationId: string; index: number; rehearse: boolean }
  Export: { presentationId: string }
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how `useNavigation` learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
