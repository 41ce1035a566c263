// The app's side of a tool: typed calls in, and ranged reads of one stored file out.
import { createBirpc } from 'birpc'
import { files } from '@/platform/files'
import { workshop } from '@/platform/workshop'
import type { RunningTool, ToolFile, ToolName } from './types'

export function startTool<Calls extends object>(name: ToolName, path: string): RunningTool<Calls> {
  const file: ToolFile = {
    size: async () => (await files.size(path)) ?? 0,
    read: (offset, length) => files.read(path, { offset, length }),
  }
  let receive: (message: unknown) => void
  const link = workshop.connect(name, {
    onMessage: (message) => receive(message),
    onStopped: close,
  })
  // A call that hangs rejects after a minute, which is the library's default.
  const calls = createBirpc<Calls, ToolFile>(file, {
    post: link.send,
    on: (listener) => void (receive = listener),
  })

  function close(): void {
    calls.$close()
    link.close()
  }

  return { calls: calls as Calls, close }
}
