declare module '*.tflite' {
  /** Metro's asset reference. */
  const asset: number;
  export default asset;
}
