import { createEngines } from '@batente/engines';
import { expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { expose } from 'comlink';
import { Platform } from 'react-native';
import { PAGE_READY, textEndpoint } from '../../packages/engines/src/host/page-bridge';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../packages/engines/src/host/face-page', () => ({}));
jest.mock('../../packages/engines/src/host/document-pages', () => ({}));
jest.mock('../../packages/engines/src/host/packed-pages', () => ({
  packedPageUri: async (name: string) => `file:///app/${name}.html`,
}));

const webViews = () => screen.UNSAFE_queryAllByType('WebView');

test('the face engine’s page is mounted when needed, and again after its process is killed', async () => {
  const { faceEngine, EngineHost } = createEngines();
  let page: ReturnType<typeof textEndpoint>;
  render(<EngineHost />, { createNodeMock: () => ({ postMessage: (text: string) => page.deliver(text) }) });
  expect(webViews()).toEqual([]);

  async function loadPage(analyser: object) {
    await waitFor(() => expect(webViews()).toHaveLength(1));
    const { props } = webViews()[0];
    expect(props.source).toEqual({ uri: 'file:///app/face.html' });
    const toApp = (data: string) => props.onMessage({ nativeEvent: { data } });
    page = textEndpoint(toApp);
    expose(analyser, page.endpoint);
    toApp(PAGE_READY);
    return props;
  }

  let vector;
  await act(async () => void (vector = faceEngine.embed({ uri: 'data:,' })));
  const doomed = await loadPage({ embed: () => new Promise(() => {}) });
  await act(async () =>
    doomed[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'](),
  );

  await loadPage({ embed: () => [0.25] });
  expect(await vector).toEqual([0.25]);
});
