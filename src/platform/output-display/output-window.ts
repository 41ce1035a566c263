// Opens the desktop's output window and makes it fit to draw the app's views in.
const OPEN_POLL_MS = 20
const SIZE = { width: 960, height: 540 }

/** A display that is not the one with the app's window on it. */
export async function otherScreen(): Promise<chrome.system.display.Bounds | undefined> {
  const x = window.screenX + window.outerWidth / 2
  const y = window.screenY + window.outerHeight / 2
  const screens = (await chrome.system.display.getInfo()).map(({ bounds }) => bounds)
  if (screens.length < 2) return undefined
  return screens.find(
    ({ left, top, width, height }) => x < left || x >= left + width || y < top || y >= top + height,
  )
}

/**
 * The window has no opener, so the browser runs the pages in it apart from the presenter's. One that
 * is closed before it has loaded sends no event, so this asks.
 */
async function openApart(): Promise<Window | null> {
  const opened = await chrome.windows.create({ url: '/output.html', type: 'popup', ...SIZE })
  const windowId = opened?.id
  while ((await chrome.windows.getAll()).some(({ id }) => id === windowId)) {
    const [output] = chrome.extension.getViews({ windowId })
    if (output?.document.readyState === 'complete') return output
    await new Promise((resolve) => setTimeout(resolve, OPEN_POLL_MS))
  }
  return null
}

/** Most of the app's rules are inserted by script, so its style tags have no text to clone. */
function copyStyles({ document: target }: Window): void {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
  const style = target.createElement('style')
  style.textContent = rules.map((rule) => rule.cssText).join('\n')
  target.head.prepend(style)
}

/** A clicker must work when this window has the focus. */
function forwardKeys(output: Window): void {
  output.addEventListener('keydown', (event) => {
    if (!window.dispatchEvent(new KeyboardEvent('keydown', event))) event.preventDefault()
  })
}

async function fillScreen(output: Window, screen: chrome.system.display.Bounds): Promise<void> {
  const [tab] = await chrome.runtime.getContexts({ documentUrls: [output.location.href] })
  if (!tab) return
  await chrome.windows.update(tab.windowId, screen)
  await chrome.windows.update(tab.windowId, { state: 'fullscreen' })
  window.focus()
}

/** Null when the window was closed before it was ready. */
export async function openOutputWindow(
  screen?: chrome.system.display.Bounds,
): Promise<Window | null> {
  const output = await openApart()
  if (!output) return null
  copyStyles(output)
  forwardKeys(output)
  output.addEventListener('contextmenu', (event) => event.preventDefault())
  output.addEventListener('dblclick', () => void output.document.body.requestFullscreen())
  if (screen) await fillScreen(output, screen)
  return output
}
