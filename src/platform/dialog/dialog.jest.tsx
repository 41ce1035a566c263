import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native'
import { dialogs } from '.'

test('a dialog takes the screen reader’s focus, and Back while it is held', () => {
  const remove = jest.fn()
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove })
  const [dialog, onDismiss] = [{}, jest.fn()]
  const release = dialogs.hold(dialog, onDismiss)
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(dialog, 'focus')
  const [, pressBack] = listen.mock.lastCall
  expect(pressBack()).toBe(true)
  expect(onDismiss).toHaveBeenCalledTimes(1)
  release()
  expect(remove).toHaveBeenCalled()
})

test('the keyboard goes with the dialog', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  const giveBack = dialogs.rememberFocus()
  expect(dismiss).not.toHaveBeenCalled()
  giveBack()
  expect(dismiss).toHaveBeenCalled()
})
