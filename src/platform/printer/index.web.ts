// Printing on the desktop: the browser prints a window that is never shown, and saves the result.
import { files } from '@/platform/files'
import { fileHandle, splitPath } from '@/platform/files/opfs'
import type { Printer } from './types'

const CHUNK_BYTES = 4_000_000

type Send = <Result>(method: string, params?: Record<string, unknown>) => Promise<Result>

/** Runs `work` with the debugger's commands for a new window, once that has loaded `url`. */
async function inWindow(url: string, work: (send: Send) => Promise<void>): Promise<void> {
  const opened = await chrome.windows.create({ url, type: 'popup', state: 'minimized' })
  const tabId = opened!.tabs![0]!.id!
  try {
    while ((await chrome.tabs.get(tabId)).status !== 'complete') {
      await new Promise((resolve) => setTimeout(resolve, 20))
    }
    await chrome.debugger.attach({ tabId }, '1.3')
    await work(((method, params) => chrome.debugger.sendCommand({ tabId }, method, params)) as Send)
  } finally {
    await chrome.tabs.remove(tabId)
  }
}

async function saveStream(send: Send, handle: string, target: string): Promise<void> {
  const output = await (await fileHandle(target, true)).createWritable()
  for (let done = false; !done;) {
    const chunk = await send<{ data: string; eof: boolean }>('IO.read', {
      handle,
      size: CHUNK_BYTES,
    })
    await output.write(Uint8Array.fromBase64(chunk.data))
    done = chunk.eof
  }
  await output.close()
}

export const printer: Printer = {
  // Pictures are read from the disk and the PDF is streamed back to it.
  pixelBudget: Infinity,
  embed: (file) => files.uri(file),

  async print(html, _page, target) {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }))
    await inWindow(url, async (send) => {
      const { stream } = await send<{ stream: string }>('Page.printToPDF', {
        preferCSSPageSize: true,
        printBackground: true,
        transferMode: 'ReturnAsStream',
      })
      await saveStream(send, stream, target)
    }).finally(() => URL.revokeObjectURL(url))
  },

  async share(file) {
    const link = document.createElement('a')
    link.href = await files.uri(file)
    link.download = splitPath(file)[1]
    link.click()
  },
}
