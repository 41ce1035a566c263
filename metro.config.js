// Metro for all three targets. Loading it also bundles the scripts that run outside the app.
const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { bundleScripts, TEXT_DIR } = require('./scripts/bundle-scripts.js')

const REPLACED = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', path.join(__dirname, 'desktop', 'sqlite-files.js')],
])

bundleScripts()

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('wasm', 'txt')
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    REPLACED.get(name) ?? name.replace(/^@script(?=\/)/, TEXT_DIR),
    platform,
  )
config.resolver.blockList = [config.resolver.blockList ?? []]
  .flat()
  .concat(['dist', '.cache', 'test-results'].map((dir) => folderPattern(path.join(__dirname, dir))))

function folderPattern(dir) {
  return new RegExp(`^${(dir + path.sep).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`)
}

module.exports = config
