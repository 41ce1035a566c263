/** A bundled script as an asset, which stays out of the app's own code. */
declare module '@script/*.txt' {
  const asset: number
  export default asset
}

/** The bundled text of `NAME.entry.ts`; see scripts/bundle-scripts.js. */
declare module '@script/*' {
  const source: string
  export default source
}

/** In a bundled script: the file as a `data:` address. */
declare module '*.wasm' {
  const address: string
  export default address
}
