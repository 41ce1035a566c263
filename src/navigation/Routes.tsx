// The route table.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { BarText } from '@/components/primitives/Type'
import { BookmarksScreen } from '@/components/screens/BookmarksScreen'
import { BrowserScreen } from '@/components/screens/BrowserScreen'
import { DevicesScreen } from '@/components/screens/DevicesScreen'
import { EditorScreen } from '@/components/screens/EditorScreen'
import { ExportScreen } from '@/components/screens/ExportScreen'
import { ImportBookmarksScreen } from '@/components/screens/ImportBookmarksScreen'
import { PickBookmarkScreen } from '@/components/screens/PickBookmarkScreen'
import { LibraryScreen } from '@/components/screens/LibraryScreen'
import { OutputFormatScreen } from '@/components/screens/OutputFormatScreen'
import { SlideDetailScreen } from '@/components/screens/SlideDetailScreen'
import { PresentScreen } from '@/components/screens/PresentScreen'
import { PresetToolScreen } from '@/components/screens/PresetToolScreen'
import type { StackRoutes, TabRoutes } from '@/types/routes'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()
const Stack = createNativeStackNavigator<StackRoutes>()

/** A swipe from the edge turns a slide, so it must not also leave the show. */
const PRESENTING = {
  gestureEnabled: false,
  animation: 'fade',
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <BarText>
          <TabBar {...props} />
        </BarText>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Bookmarks" component={BookmarksScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
    </Tab.Navigator>
  )
}

export function Routes(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="PickBookmark" component={PickBookmarkScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ImportBookmarks" component={ImportBookmarksScreen} />
      <Stack.Screen name="SlideDetail" component={SlideDetailScreen} />
      <Stack.Screen name="OutputFormat" component={OutputFormatScreen} />
      <Stack.Screen name="PresetTool" component={PresetToolScreen} />
      <Stack.Screen name="Present" component={PresentScreen} options={PRESENTING} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
    </Stack.Navigator>
  )
}
