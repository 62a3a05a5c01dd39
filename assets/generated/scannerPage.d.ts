/** Written by scripts/webview-pages.js. */
declare const html: string;
export default html;
