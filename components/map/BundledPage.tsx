import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAssetText } from '@/hooks/assetText';
import { PAGE_READY, scriptDelivering } from '@/utils/pageBridge';

export interface PageHandle<Command> {
  send(command: Command): void;
}

interface Props<Command, Message> {
  /** From scripts/webview-pages.js. */
  asset: number;
  /** Called with a new handle each time that the page has loaded, and with null if the system kills it. */
  onConnect: (page: PageHandle<Command> | null) => void;
  onMessage: (message: Message) => void;
  style: StyleProp<ViewStyle>;
}

/** One of the app's own pages in a phone's WebView. It can go to no other address. */
export function BundledPage<Command, Message>(props: Props<Command, Message>): ReactElement | null {
  const { asset, onConnect, onMessage, style } = props;
  const html = useAssetText(asset);
  const view = useRef<WebView>(null);
  const [life, setLife] = useState(0);

  function receive(text: string): void {
    if (text !== PAGE_READY) return onMessage(JSON.parse(text) as Message);
    onConnect({ send: (command) => view.current?.injectJavaScript(scriptDelivering(command)) });
  }

  function restart(): void {
    onConnect(null);
    setLife(life + 1);
  }

  if (!html) return null;
  return (
    <WebView
      key={life}
      ref={view}
      source={{ html }}
      // An address outside this list would be opened in the browser instead of being refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      textZoom={100}
      containerStyle={style}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
