import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EngineName, PackedPages } from './link.ts';
import { packedPageUri } from './packed-pages.ts';
import type { PageBridge } from './page-bridge.ts';

export interface EnginePageProps {
  name: EngineName;
  packed: PackedPages;
  bridge: PageBridge;
  onLost(): void;
}

export function EnginePage({ name, packed, bridge, onLost }: EnginePageProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [uri, setUri] = useState<string>();
  useEffect(() => void packedPageUri(name, packed).then(setUri, onLost), [name, packed, onLost]);

  if (!uri) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        ref={webView}
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowingReadAccessToURL={uri}
        onMessage={(event) =>
          bridge.receive(event.nativeEvent.data, (text) => webView.current?.postMessage(text))
        }
        onError={onLost}
        onRenderProcessGone={onLost}
        onContentProcessDidTerminate={onLost}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A system may suspend a WebView that has no size.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
