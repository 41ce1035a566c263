// Photographs a frame at its full layout size, however small or hidden it is on screen.
import type { Size } from '@/types/geometry'

const PICTURE_WIDTH = 1920
const PROTOCOL = '1.3'

let queue: Promise<unknown> = Promise.resolve()

async function photograph(frame: HTMLElement, tabId: number, viewport: Size): Promise<Uint8Array> {
  const host = frame.ownerDocument.defaultView!
  const fit = Math.min(1, host.innerWidth / viewport.width, host.innerHeight / viewport.height)
  const clip = {
    x: host.scrollX,
    y: host.scrollY,
    width: viewport.width * fit,
    height: viewport.height * fit,
    scale: PICTURE_WIDTH / (viewport.width * fit * host.devicePixelRatio),
  }
  await chrome.debugger.attach({ tabId }, PROTOCOL)
  // The top layer is free of every ancestor's clip and transform, and entering it reloads nothing.
  frame.popover = 'manual'
  frame.style.cssText = `position: fixed; inset: 0 auto auto 0; margin: 0; padding: 0; border: 0;
    width: ${viewport.width}px; height: ${viewport.height}px; background: #fff;
    transform: scale(${fit}); transform-origin: 0 0; pointer-events: none`
  try {
    frame.showPopover()
    const { data } = (await chrome.debugger.sendCommand({ tabId }, 'Page.captureScreenshot', {
      format: 'jpeg',
      quality: 90,
      clip,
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
