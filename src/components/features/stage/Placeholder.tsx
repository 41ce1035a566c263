// What stands in for a slide that is late or cannot be shown. It says nothing of why.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { output } from '@/tokens/theme'
import type { Size } from '@/types/geometry'

export function Placeholder({ size }: { size: Size }): ReactElement {
  return <View style={[styles.ground, size]} />
}

const styles = StyleSheet.create({ ground: { backgroundColor: output.placeholder } })
