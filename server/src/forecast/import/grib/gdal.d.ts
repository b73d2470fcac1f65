// The package types only its browser entry point; the Node entry point has the same API.
declare module 'gdal3.js/node.js' {
  export { default } from 'gdal3.js';
}
