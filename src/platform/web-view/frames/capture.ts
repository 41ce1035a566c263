// Photographs a frame at its full layout size, however small or hidden it is on screen.
import type { Size } from '@/types/geometry'

const PICTURE_WIDTH = 1920
const PROTOCOL = '1.3'

let queue: Promise<unknown> = Promise.resolve()

async function photograph(frame: HTMLElement, tabId: number, viewport: Size): Promise<Uint8Array> {
  const host = frame.ownerDocument.defaultView!
  // A frame is drawn only as sharply as its transform needs, so it is enlarged, not the picture.
  const scale = PICTURE_WIDTH / viewport.width / host.devicePixelRatio
  const clip = {
    x: 0,
    y: 0,
    width: viewport.width * scale,
    height: viewport.height * scale,
    scale: 1,
  }
  await chrome.debugger.attach({ tabId }, PROTOCOL)
  // The top layer is free of every ancestor's clip and transform, and entering it reloads nothing.
  frame.popover = 'manual'
  frame.style.cssText = `position: fixed; inset: 0 auto auto 0; margin: 0; padding: 0; border: 0;
    width: ${viewport.width}px; height: ${viewport.height}px; background: #fff;
    transform: scale(${scale}); transform-origin: 0 0; pointer-events: none`
  try {
    frame.showPopover()
    const { data } = (await chrome.debugger.sendCommand({ tabId }, 'Page.captureScreenshot', {
      format: 'jpeg',
      quality: 90,
      clip,
      captureBeyondViewport: true,
    })) as { data: string }
    return Uint8Array.from(atob(data), (character) => character.charCodeAt(0))
  } finally {
    frame.popover = null
    await chrome.debugger.detach({ tabId })
  }
}

/** Gives JPEG bytes, and leaves the frame's style for the caller to set again. */
export function captureFrame(
  frame: HTMLElement,
  tabId: number,
  viewport: Size,
): Promise<Uint8Array> {
  const picture = queue.then(() => photograph(frame, tabId, viewport))
  queue = Promise.allSettled([picture])
  return picture
}
