// expo-sqlite's file system for the desktop, made to report a failed write to SQLite. As shipped it
// throws through the engine, which then cannot roll back and refuses every later transaction.
// metro.config.js gives this module to expo-sqlite's worker in place of the original.
import { AccessHandlePoolVFS } from '../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS'
import { SQLITE_FULL, SQLITE_IOERR } from '../node_modules/expo-sqlite/web/wa-sqlite/VFS'

for (const name of ['jRead', 'jWrite', 'jTruncate', 'jSync', 'jDelete']) {
  const original = AccessHandlePoolVFS.prototype[name]
  AccessHandlePoolVFS.prototype[name] = function (...args) {
    try {
      const result = original.apply(this, args)
      // A disk that is really full cuts a write short, where a quota throws.
      return name === 'jWrite' && result === SQLITE_IOERR ? SQLITE_FULL : result
    } catch (error) {
      return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR
    }
  }
}

export { AccessHandlePoolVFS }
