export { WebSurface } from './index.web'
