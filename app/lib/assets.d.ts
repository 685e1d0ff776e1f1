declare module '*.wav' {
  /** The bundler's number for the file. */
  const asset: number;
  export default asset;
}
