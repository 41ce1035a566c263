// Property tests use one fixed seed, so that a run can be repeated. SEED tries another.
import * as fc from 'fast-check'

fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) })
