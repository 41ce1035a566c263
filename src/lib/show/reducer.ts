// The rules of a show. An action that changes nothing gives the same state back.
import { closeLink, followLink, moveTo, replaceSlides } from './moves'
import { currentId } from './selectors'
import { resetTimer, toggleTimer } from './timer'
import { setHighlight, setStrayed, setZoom, togglePreset, withEntryTools } from './tools'
import type { Show, ShowAction } from './types'
import { controlVideo, endVideo, noteVideoTime } from './video'

function setFailed(show: Show, id: string, failed: boolean): Show {
  if (id !== currentId(show) || failed === show.failed) return show
  return { ...show, failed, videoState: 'cued' }
}

export function reduceShow(show: Show, event: ShowAction): Show {
  switch (event.action) {
    case 'next':
      return show.index === show.slides.length - 1 ? show : moveTo(show, show.index + 1)
    case 'prev':
      return show.link ? closeLink(show) : moveTo(show, show.index - 1)
    case 'first':
      return moveTo(show, 0)
    case 'last':
      return moveTo(show, show.slides.length - 1)
    case 'jump':
      return moveTo(show, event.index)
    case 'click':
      return followLink(show, event)
    case 'back':
      return closeLink(show)
    case 'reset':
      return withEntryTools(setStrayed(closeLink(show), currentId(show), false))

    case 'blank':
      return { ...show, blank: !show.blank }
    case 'laser':
      return { ...show, laserOn: !show.laserOn }
    // The laser's position is not state: it changes too often to render for.
    case 'point':
    case 'pointEnd':
      return show
    case 'preset':
      return togglePreset(show, event.presetId)
    case 'highlight':
      return setHighlight(show, event.rect)
    case 'zoom':
      return setZoom(show, event)

    case 'play':
    case 'pause':
    case 'restart':
    case 'stop':
      return controlVideo(show, event.action)
    case 'videoTime':
      return noteVideoTime(show, event.id, event.seconds)
    case 'videoEnded':
      return endVideo(show, event.id)

    case 'timerToggle':
      return { ...show, timer: toggleTimer(show.timer, event.at) }
    case 'timerReset':
      return { ...show, timer: resetTimer(show.timer, event.at) }
    case 'talkLength':
      return { ...show, talkMinutes: event.minutes }

    case 'display':
      return { ...show, display: event.size }
    case 'slides':
      return replaceSlides(show, event.slides)
    case 'pageMoved':
      return setStrayed(show, event.id, event.strayed)
    case 'loadFailed':
      return setFailed(show, event.id, true)
    case 'loaded':
      return setFailed(show, event.id, false)
    case 'retry':
      return setFailed(show, currentId(show), false)
  }
}
