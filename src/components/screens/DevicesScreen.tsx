// Keyboards, clickers and the gesture controller: whether they are there, and what they do.
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { Group } from '@/components/primitives/Group'
import { GroupRow } from '@/components/primitives/GroupRow'
import { Screen } from '@/components/primitives/Screen'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { Tag } from '@/components/primitives/Tag'
import { TestPad } from '@/components/sections/TestPad'
import { KEY_MAP, keyName } from '@/lib/input/keys'
import { keys } from '@/platform/keys'
import { toggleController, useController } from '@/stores/controller'

const status = (connected: boolean): ReactElement => (
  <Tag accent={connected} label={connected ? 'Connected' : 'Not found'} />
)

export function DevicesScreen(): ReactElement {
  const focused = useIsFocused()
  const controller = useController()
  const [keyboard, setKeyboard] = useState(false)
  useEffect(() => keys.watchConnection(setKeyboard), [])

  return (
    <Screen scroll title="Input devices">
      <Group label="Devices">
        <GroupRow
          label="Keyboard or clicker"
          icon="command"
          detail={keyboard ? undefined : 'Pair it in the system’s settings, then press a key'}
          tag={status(keyboard)}
        />
        <GroupRow
          label="Gesture controller"
          icon="mouse-pointer"
          detail="Any device that pairs as a mouse. In a show, switch on Controller."
          tag={status(controller.connected)}
        />
      </Group>
      <Group label="Test pad">
        {focused && <TestPad />}
        <SwitchRow
          label="Test the controller"
          detail="Move to point, press to click, turn the wheel to zoom"
          disabled={!controller.connected && !controller.on}
          value={controller.on}
          onChange={toggleController}
        />
      </Group>
      <Group label="Keys">
        {KEY_MAP.map(({ action, title, keys: bound }) => (
          <GroupRow key={action} label={title} detail={bound.map(keyName).join(', ')} />
        ))}
      </Group>
    </Screen>
  )
}
