import { renderHook } from '@testing-library/react-native';
import { useUnreadBoundary } from './use-unread-boundary';

const READ_SEQ = 10;

function buildOptions({ firstSeq = 1, lastSeq, isFetching = false }) {
  const messages = Array.from({ length: lastSeq - firstSeq + 1 }, (_, index) => ({
    seq: firstSeq + index,
    senderId: 'peer',
  }));
  return { thread: { readSeq: READ_SEQ, unreadCount: 0 }, accountId: 'own', messages, isFetching };
}

function getBoundaryAfterChange(initialHistory, nextHistory) {
  const hook = renderHook(useUnreadBoundary, { initialProps: buildOptions(initialHistory) });
  hook.rerender(buildOptions(nextHistory));
  return hook.result.current;
}

it('anchors at unread messages that the first catch-up brings', () => {
  const boundary = getBoundaryAfterChange({ lastSeq: READ_SEQ, isFetching: true }, { lastSeq: 40 });
  expect(boundary).toEqual({ unreadAfterSeq: READ_SEQ, unreadAnchorKey: 40 });
});

it('does not count a live message as unread', () => {
  const boundary = getBoundaryAfterChange({ lastSeq: READ_SEQ }, { lastSeq: READ_SEQ + 1 });
  expect(boundary).toEqual({ unreadAfterSeq: Infinity, unreadAnchorKey: undefined });
});

it('does not anchor when an older page brings the first unread message', () => {
  const boundary = getBoundaryAfterChange({ firstSeq: 251, lastSeq: 300 }, { lastSeq: 300 });
  expect(boundary.unreadAnchorKey).toBeUndefined();
});
