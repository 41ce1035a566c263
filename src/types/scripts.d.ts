/** The bundled text of `NAME.entry.ts`; see scripts/bundle-scripts.js. */
declare module '@script/*' {
  const source: string
  export default source
}
