// Keeps one app to a profile: the first launcher listens, and a later one knocks.
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import net from 'node:net'
import os from 'node:os'
import path from 'node:path'

/** A socket's path is limited to about 100 bytes, so it cannot be inside the profile. */
function doorOf(profile: string): string {
  const name = `web-presentation-${createHash('sha256').update(profile).digest('hex').slice(0, 12)}`
  return path.join(process.platform === 'win32' ? '\\\\?\\pipe' : os.tmpdir(), name)
}

/** True when a launcher is running for this profile, which has now been told. */
export function knock(profile: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(doorOf(profile), () => socket.end(() => resolve(true)))
    socket.on('error', () => resolve(false))
  })
}

export function answerKnocks(profile: string, onKnock: () => void): net.Server {
  const door = doorOf(profile)
  // A launcher that was killed leaves its socket behind.
  if (process.platform !== 'win32') fs.rmSync(door, { force: true })
  const server = net.createServer((socket) => {
    socket.destroy()
    onKnock()
  })
  return server.listen(door).unref()
}
