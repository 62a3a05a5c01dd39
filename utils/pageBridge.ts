/** Both ends of the talk between the app and a page of its own in a WebView. Only JSON crosses. */
export const PAGE_READY = 'ready';

interface PageGlobals {
  ReactNativeWebView: { postMessage(text: string): void };
  receiveFromApp(json: string): void;
}

/** For the app to run in the page. The command is one string literal, so nothing in it can be read as code. */
export function scriptDelivering(command: unknown): string {
  return `receiveFromApp(${JSON.stringify(JSON.stringify(command))}); true;`;
}

const page = globalThis as unknown as PageGlobals;

export function tellApp(message: unknown): void {
  page.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp<Command>(obey: (command: Command) => unknown): void {
  page.receiveFromApp = (json) => void obey(JSON.parse(json) as Command);
  page.ReactNativeWebView.postMessage(PAGE_READY);
}
