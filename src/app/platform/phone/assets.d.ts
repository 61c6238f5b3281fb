/** Metro turns an import of one of these into the number by which `expo-asset` finds the file. */
declare module '*.onnx' {
  const asset: number;
  export default asset;
}

declare module '*.mp4' {
  const asset: number;
  export default asset;
}
