// The tools that every slide has.
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import type { Show } from '@/lib/show/types'
import { toggleHighlight, toggleLaser, togglePanel, useConsole } from '@/stores/console'
import { toggleController, useController } from '@/stores/controller'
import { dispatch } from '@/stores/show'
import { space } from '@/tokens/theme'
import { ToolButton } from './ToolButton'

interface Props extends Pick<ViewProps, 'style'> {
  show: Show
  /** Called after a tool is switched, so that an overlay can get out of its way. */
  onUse?: () => void
  children?: ReactNode
}

export function ToolRow({ show, style, onUse, children }: Props): ReactElement {
  const drawing = useConsole((state) => state.drawing)
  const controller = useController()
  const using = (tool: () => void) => (): void => {
    tool()
    onUse?.()
  }
  return (
    <View role="toolbar" aria-label="Tools" style={[styles.row, style]}>
      <ToolButton tile label="Slides" icon="grid" onPress={() => togglePanel('slides')} />
      {children}
      {(controller.connected || controller.on) && (
        <ToolButton
          tile
          label="Controller"
          icon="mouse-pointer"
          on={controller.on}
          onPress={using(toggleController)}
        />
      )}
      <ToolButton
        tile
        label="Highlight"
        icon="sun"
        on={drawing || show.highlight !== null}
        onPress={using(toggleHighlight)}
      />
      <ToolButton tile label="Laser" icon="target" on={show.laserOn} onPress={using(toggleLaser)} />
      <ToolButton
        tile
        label="Blank"
        icon="eye-off"
        on={show.blank}
        onPress={() => dispatch({ action: 'blank' })}
      />
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.tight } })
