import {act, render, screen} from '@testing-library/react-native';
import {HtmlView} from '../../src/device/htmlView.service';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const LINK = {url: 'https://example.jp/sale'};
const webView = () => screen.getByLabelText('Article');

let onLinkPress;
beforeEach(() => {
  onLinkPress = jest.fn();
  render(
    <HtmlView
      html="<p>Sale</p>"
      label="Article"
      backgroundColor="white"
      onLinkPress={onLinkPress}
    />,
  );
});

test('scripts are off', () => {
  expect(webView().props.javaScriptEnabled).toBe(false);
});

test('the document itself may load', () => {
  const {onShouldStartLoadWithRequest} = webView().props;
  expect(onShouldStartLoadWithRequest({url: 'about:blank'})).toBe(true);
});

test('a link is handed to the app instead of being followed', () => {
  expect(webView().props.onShouldStartLoadWithRequest(LINK)).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith(LINK.url);
});

test('a view that followed a link anyway is replaced', () => {
  const strayed = webView();
  act(() => strayed.props.onNavigationStateChange(LINK));
  expect(webView() === strayed).toBe(false);
});
