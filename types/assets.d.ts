declare module '*.sql' {
  const source: string;
  export default source;
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
