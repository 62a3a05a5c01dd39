/** react-native-webview, with the test playing the page. */
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const pages = new Set<any>();

function newPage() {
  const page = {
    props: null,
    /** What the app has injected. */
    scripts: [],
    post: (message) =>
      page.props.onMessage({ nativeEvent: { data: typeof message === 'string' ? message : JSON.stringify(message) } }),
  };
  return page;
}

export function WebView({ ref, ...props }) {
  const [page] = useState(newPage);
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => void page.scripts.push(script) }));
  useEffect(() => {
    pages.add(Object.assign(page, { props }));
    return () => void pages.delete(page);
  });
  return <View />;
}

/** The page on screen whose HTML holds this text. */
export function loadedPage(text) {
  const page = [...pages].find(({ props }) => props.source.html.includes(text));
  if (!page) throw new Error(`No WebView holds ${text}.`);
  return page;
}
