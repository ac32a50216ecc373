/// <reference types="expo/types" />

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  /** A URL in a browser, and an asset id on a phone. */
  const source: string | number;
  export default source;
}
