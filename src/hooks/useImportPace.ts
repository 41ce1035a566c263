// Passes a value on only twice a second while many files are imported. Drawing every step of a
// small file would take longer than importing it.
import { useEffect, useEffectEvent, useState } from 'react'
import { useImports } from '@/stores/import/state'

const FEW_FILES = 3
const PACE_MS = 500

export function useImportPace<Value>(value: Value): Value {
  const paced = useImports(
    ({ jobs }) => jobs.length > FEW_FILES && !jobs.some((job) => job.question),
  )
  const [passed, setPassed] = useState(value)
  if (!paced && passed !== value) setPassed(value)

  const pass = useEffectEvent(() => setPassed(value))
  useEffect(() => {
    if (!paced) return
    const first = setTimeout(() => pass())
    const timer = setInterval(() => pass(), PACE_MS)
    return () => {
      clearTimeout(first)
      clearInterval(timer)
    }
  }, [paced])

  return passed
}
