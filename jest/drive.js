// Works the whole app as a user does, and does what the phone's layout and image loading would.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { File } from 'expo-file-system'

const PATIENCE = { timeout: 30_000 }
const SCREEN = { x: 0, y: 0, width: 390, height: 844 }

const laidOut = new WeakSet()
const loaded = new WeakMap()

const imagesIn = (element) => element.queryAll(({ type }) => type.includes('ExpoImage'))
const uriOf = (image) => image.props.source[0]?.uri

async function catchUp() {
  for (const view of screen.container.queryAll(({ props }) => props.onLayout)) {
    if (laidOut.has(view)) continue
    laidOut.add(view)
    await act(async () => view.props.onLayout({ nativeEvent: { layout: SCREEN }, persist() {} }))
  }
  for (const image of imagesIn(screen.container)) {
    if (loaded.get(image) === uriOf(image)) continue
    loaded.set(image, uriOf(image))
    await act(async () => image.props.onLoad({ nativeEvent: { source: {} } }))
  }
}

/** Gives `check`'s result once it stops throwing. */
export const until = (check) => waitFor(() => catchUp().then(check), PATIENCE)

/** `start` is how the control's name starts, after any icon. */
export async function press(start, role = 'button') {
  const name = new RegExp(`^\\W*${start}\\b`)
  await fireEvent.press(await until(() => screen.getByRole(role, { name, disabled: false })))
}

export async function type(label, text) {
  const field = await until(() => screen.getByLabelText(label))
  await fireEvent.changeText(field, text)
  return field
}

export const sees = (text) => until(() => screen.getByText(text))

export const output = () => screen.getByTestId('output-portal', { includeHiddenElements: true })

/** Every word in the output, in sight or not. */
export const outputText = () =>
  within(output()).queryAllByText(/./, { includeHiddenElements: true })

/** The number of the PDF page that is in sight on the stage inside `element`. */
export function pageOn(element) {
  const [stage] = element.queryAll(({ props }) => props.testID === 'stage')
  const [layer] = stage.queryAll(({ props }) => props['aria-hidden'] === false)
  return JSON.parse(new File(uriOf(imagesIn(layer)[0])).textSync()).page
}
