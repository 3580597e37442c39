// Metro resolves an asset to a numeric id; other bundlers resolve it to a URL.
declare module '*.png' {
  const asset: number | string;
  export default asset;
}

declare module '*.m4a' {
  const asset: number | string;
  export default asset;
}
