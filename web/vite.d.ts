// `vite/client` is not referenced, because it types SVG imports as URLs instead of components.
/// <reference types="vite/types/importMeta.d.ts" />

declare module '*?url' {
  const url: string;
  export default url;
}

declare module '*?url&glyphs=icons' {
  const url: string;
  export default url;
}
