import {useReducer, type ReactElement} from 'react';
import {WebView, type WebViewNavigation} from 'react-native-webview';
import type {HtmlViewProps} from './views';

// An address outside this list would skip our handler, and be opened by the library.
const EVERY_ORIGIN = ['*'];

const OWN_DOCUMENT = /^about:blank(#|$)/;
const WEB_PAGE = /^https?:/;

export function HtmlView({
  html,
  label,
  backgroundColor,
  onLinkPress,
}: HtmlViewProps): ReactElement {
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);

  function allowsLoad({url}: WebViewNavigation): boolean {
    if (OWN_DOCUMENT.test(url)) {
      return true;
    }
    onLinkPress(url);
    return false;
  }

  // Android follows a link anyway when our answer takes over 250 ms.
  function returnToDocument({url}: WebViewNavigation): void {
    if (WEB_PAGE.test(url)) {
      restart();
    }
  }

  return (
    <WebView
      key={restarts}
      source={{html}}
      accessibilityLabel={label}
      style={{backgroundColor}}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      autoManageStatusBarEnabled={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={allowsLoad}
      onNavigationStateChange={returnToDocument}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
