// A slide's saved crops and highlights, and the buttons that add one.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { Group } from '@/components/primitives/Group'
import { GroupRow } from '@/components/primitives/GroupRow'
import { Tag } from '@/components/primitives/Tag'
import { PRESET_KIND_NAMES } from '@/lib/deck/words'
import { space } from '@/tokens/theme'
import type { Slide, ToolPreset } from '@/types/deck'

const KINDS = {
  crop: { icon: 'crop', detail: PRESET_KIND_NAMES.crop },
  highlight: { icon: 'sun', detail: PRESET_KIND_NAMES.highlight },
} as const

export function PresetList({ slide }: { slide: Slide }): ReactElement {
  const navigation = useNavigation()
  const edit = (kind: ToolPreset['kind'], presetId?: string): void =>
    navigation.navigate('PresetTool', {
      presentationId: slide.presentationId,
      slideId: slide.id,
      kind,
      presetId,
    })

  return (
    <Group label="Tool presets">
      {slide.presets.map(({ id, kind, name }) => (
        <GroupRow
          key={id}
          {...KINDS[kind]}
          label={name}
          tag={id === slide.activePresetId ? <Tag accent label="On entry" /> : undefined}
          onPress={() => edit(kind, id)}
        />
      ))}
      <View style={styles.buttons}>
        <Action
          label="Add crop"
          icon={KINDS.crop.icon}
          onPress={() => edit('crop')}
          style={styles.button}
        />
        <Action
          label="Add highlight"
          icon={KINDS.highlight.icon}
          onPress={() => edit('highlight')}
          style={styles.button}
        />
      </View>
    </Group>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, padding: space.small },
  button: { flexGrow: 1 },
})
