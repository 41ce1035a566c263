// A whole screen that says why the app cannot go on, for where there is no navigation.
import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { usePalette } from '@/tokens/theme'
import { EmptyState } from './EmptyState'

export function Notice(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: usePalette().canvas }]}>
      <EmptyState {...props} />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
