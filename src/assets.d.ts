declare module '*.ttf' {
  /** A Metro asset id. */
  const source: number;
  export default source;
}
