// Photographs a frame at the size of a projector, however small or hidden it is on screen.
import type { Size } from '@/types/geometry'

const PICTURE_WIDTH = 1920
const PAINT_PAUSE_MS = 100
const MOST_SHOTS = 4

let queue: Promise<unknown> = Promise.resolve()

/** The frame's own process paints it in its own time, so shots are taken until two agree. */
async function steadyShot(tab: chrome.debugger.Debuggee): Promise<string> {
  let last = ''
  for (let count = 0; count < MOST_SHOTS; count++) {
    await new Promise((resolve) => setTimeout(resolve, PAINT_PAUSE_MS))
    const options = { format: 'jpeg', quality: 90 }
    const shot = await chrome.debugger.sendCommand(tab, 'Page.captureScreenshot', options)
    const { data } = shot as { data: string }
    if (data === last) break
    last = data
  }
  return last
}

async function photograph(frame: HTMLElement, tabId: number, viewport: Size): Promise<Uint8Array> {
  // A frame is painted only as far as the window reaches and as sharply as its transform needs,
  // so the window's page and the frame are both enlarged for a moment.
  const width = Math.round(PICTURE_WIDTH / frame.ownerDocument.defaultView!.devicePixelRatio)
  const scale = width / viewport.width
  const height = Math.floor(viewport.height * scale)
  const style = frame.style.cssText
  const tab = { tabId }
  await chrome.debugger.attach(tab, '1.3')
  try {
    // The top layer is free of every ancestor's clip and transform, and entering it reloads nothing.
    frame.popover = 'manual'
    frame.style.cssText += `position: fixed; inset: 0 auto auto 0; margin: 0; padding: 0;
      width: ${viewport.width}px; height: ${viewport.height}px;
      transform: scale(${scale}); transform-origin: 0 0; pointer-events: none`
    frame.showPopover()
    const metrics = { width, height, deviceScaleFactor: 0, mobile: false }
    await chrome.debugger.sendCommand(tab, 'Emulation.setDeviceMetricsOverride', metrics)
    return Uint8Array.from(atob(await steadyShot(tab)), (character) => character.charCodeAt(0))
  } finally {
    frame.popover = null
    frame.style.cssText = style
    await chrome.debugger.detach(tab)
  }
}

/** Gives JPEG bytes. A window has one debugger, so captures take turns. */
export function captureFrame(
  frame: HTMLElement,
  tabId: number,
  viewport: Size,
): Promise<Uint8Array> {
  const picture = queue.then(() => photograph(frame, tabId, viewport))
  queue = Promise.allSettled([picture])
  return picture
}
