import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import { createIsolatedDocument, type IsolatedHtmlViewProps } from './isolated-html-document';

export function IsolatedHtmlView({ title, html, styleSheet }: IsolatedHtmlViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html: createIsolatedDocument(html, `<style>${styleSheet}</style>`) }}
      javaScriptEnabled={false}
      // A URL outside this list would open in the system browser without reaching the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}
