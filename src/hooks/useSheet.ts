// Which of a screen's sheets is open.
import { cloneElement, useCallback, useState, type ReactElement } from 'react'

/** Opens a sheet in place of any other. The sheet calls `close` when it has gone. */
export type OpenSheet = (draw: (close: () => void) => ReactElement) => void

let opened = 0

/** The open sheet, to be rendered, and the function that opens one. */
export function useSheet(): [ReactElement | null, OpenSheet] {
  const [sheet, setSheet] = useState<ReactElement | null>(null)
  const open = useCallback<OpenSheet>((draw) => {
    // A new key each time, so that a sheet that follows one of its own kind starts afresh.
    setSheet(
      cloneElement(
        draw(() => setSheet(null)),
        { key: ++opened },
      ),
    )
  }, [])
  return [sheet, open]
}
