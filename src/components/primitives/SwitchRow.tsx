// A row of a group that is one large switch.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, size, space, usePalette } from '@/tokens/theme'
import { GroupRow, type GroupRowProps } from './GroupRow'

interface Props extends Pick<GroupRowProps, 'label' | 'icon' | 'detail' | 'disabled'> {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const palette = usePalette()
  const track = value
    ? ({
        alignItems: 'flex-end',
        backgroundColor: palette.accentStrong,
        borderColor: palette.accentStrong,
      } as const)
    : { backgroundColor: palette.panel, borderColor: palette.textSoft }
  return (
    <GroupRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, track]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? palette.onAccent : palette.textSoft }]}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  track: { width: size.target, padding: space.tight, borderWidth: 1, borderRadius: radius.round },
  thumb: { width: space.gutter, height: space.gutter, borderRadius: radius.round },
})
