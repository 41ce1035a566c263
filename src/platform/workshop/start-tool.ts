// The app's side of a tool: typed calls in, and ranged reads of one stored file out.
import { createBirpc } from 'birpc'
import { files } from '@/platform/files'
import { workshop } from '@/platform/workshop'
import type { RunningTool, ToolFile, ToolName } from './types'

/** A call that takes longer has hung, and the tool is closed. */
const HUNG_MS = 60_000
/** A tool that was started ahead and then not needed gives its memory back. */
const SPARE_MS = 120_000

interface Launched extends RunningTool<object> {
  path: string
  expiry?: ReturnType<typeof setTimeout>
}

const spares = new Map<ToolName, Launched>()

function launch(name: ToolName): Launched {
  const file: ToolFile = {
    size: async () => (await files.size(tool.path)) ?? 0,
    read: (offset, length) => files.read(tool.path, { offset, length }),
  }
  let receive: (message: unknown) => void
  const link = workshop.connect(name, {
    onMessage: (message) => receive(message),
    onStopped: close,
  })
  const calls = createBirpc<object, ToolFile>(file, {
    post: link.send,
    on: (listener) => void (receive = listener),
    timeout: HUNG_MS,
    onTimeoutError: close,
  })

  function close(): void {
    if (spares.get(name) === tool) spares.delete(name)
    calls.$close()
    link.close()
  }

  const tool: Launched = { path: '', calls, close, isClosed: () => calls.$closed }
  return tool
}

/** Loads a tool's script ahead of the next `startTool`. */
export function warmTool(name: ToolName): void {
  if (spares.has(name)) return
  const tool = launch(name)
  tool.expiry = setTimeout(tool.close, SPARE_MS)
  spares.set(name, tool)
}

export function startTool<Calls extends object>(name: ToolName, path: string): RunningTool<Calls> {
  const tool = spares.get(name) ?? launch(name)
  spares.delete(name)
  clearTimeout(tool.expiry)
  tool.path = path
  return tool as RunningTool<object> as RunningTool<Calls>
}
