export { PlainImage as StageImage } from './PlainImage'
