// Runs a command under a Node that the toolchain supports, installing one if this one is too old.
import { spawn, spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { delimiter, dirname, join } from 'node:path'
import envPaths from 'env-paths'
import which from 'which'

const WINDOWS = process.platform === 'win32'

function isSuitable(version) {
  const [major, minor] = version.split('.').map(Number)
  return (major === 22 && minor >= 13) || (major === 24 && minor >= 3) || major >= 26
}

function installedNodeFolder() {
  const prefix = join(envPaths('web-presentation', { suffix: '' }).cache, 'node')
  const find = () =>
    [join(prefix, 'bin'), prefix, join(prefix, 'node_modules', 'node', 'bin')].find((folder) =>
      existsSync(join(folder, WINDOWS ? 'node.exe' : 'node')),
    )
  if (find()) return find()

  console.error(`Node ${process.versions.node} is too old; installing Node 24 in ${prefix}`)
  const [command, ...args] = which.sync('micromamba', { nothrow: true })
    ? ['micromamba', 'create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'nodejs=24']
    : ['npm', 'install', '--prefix', prefix, 'node@24']
  spawnSync(command, args, { stdio: ['ignore', 2, 2], shell: WINDOWS })
  if (find()) return find()

  console.error('Node 24 could not be installed. Install it yourself, then run the command again.')
  process.exit(1)
}

const folder = isSuitable(process.versions.node) ? dirname(process.execPath) : installedNodeFolder()
const [command, ...args] = process.argv.slice(2)
const child = spawn(command, args, {
  stdio: 'inherit',
  shell: WINDOWS,
  env: { ...process.env, PATH: folder + delimiter + process.env.PATH, EXPO_NO_TELEMETRY: '1' },
})
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal))
child.on('exit', (code) => process.exit(code ?? 1))
