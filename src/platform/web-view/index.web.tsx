// The desktop's web view: a sandboxed frame, in the app's window or in the output's.
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react'
import { FrameView } from './frames/frame-view'
import type { WebSurfaceProps } from './types'

export function WebSurface({ ref, ...props }: WebSurfaceProps): ReactElement {
  const { viewport, scale, interactive } = props
  const parent = useRef<HTMLDivElement>(null)
  const view = useRef<FrameView>(null)

  const create = useEffectEvent(() => new FrameView(parent.current!, props))
  useLayoutEffect(() => {
    const opened = (view.current = create())
    opened.reload()
    return () => opened.close()
  }, [])
  useLayoutEffect(() => view.current?.update(props))
  useImperativeHandle(ref, () => view.current!, [])

  const size = { width: viewport.width * scale, height: viewport.height * scale }
  return (
    <div style={{ ...size, flex: 'none', overflow: 'clip', direction: 'ltr' }}>
      <div
        ref={parent}
        style={{
          ...viewport,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
          pointerEvents: interactive ? undefined : 'none',
        }}
      />
    </div>
  )
}
