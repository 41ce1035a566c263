import { ensureBuilt } from './build'

console.log(ensureBuilt())
