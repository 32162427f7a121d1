import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useScreenRouter } from './use-screen-router';

function openEditor() {
  const receiveRouter = jest.fn();
  function Editor() {
    receiveRouter(useScreenRouter());
    return null;
  }
  renderRouter({ _layout: () => <Stack />, index: () => null, chat: () => null, editor: Editor });
  act(() => router.push('/editor'));
  return receiveRouter.mock.lastCall[0];
}

it('leaves its screen', () => {
  const editorRouter = openEditor();
  act(editorRouter.goBack);

  expect(screen).toHavePathname('/');
});

it('does not close the screen that the member has opened instead', () => {
  const editorRouter = openEditor();
  act(() => router.back());
  act(() => router.push('/chat'));
  act(editorRouter.goBack);

  expect(screen).toHavePathname('/chat');
});
