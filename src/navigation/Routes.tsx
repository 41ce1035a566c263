// The route table.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { LibraryScreen } from '@/components/screens/LibraryScreen'
import type { StackRoutes } from '@/types/routes'

const Stack = createNativeStackNavigator<StackRoutes>()

export function Routes(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={LibraryScreen} />
    </Stack.Navigator>
  )
}
