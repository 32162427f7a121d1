import { buildMessageItems, listItemMessages } from './message-items';

const NOON = '2027-03-20T12:00:00';

function buildPhotoItems(overrides, { entries = [], unreadAfterSeq = Infinity } = {}) {
  const messages = overrides.map((fields, index) => ({
    ...{ seq: index + 1, clientId: `${index}`, senderId: 'peer', type: 'image', sentAt: NOON },
    ...fields,
  }));
  return buildMessageItems(messages, entries, { id: 'reader', unreadAfterSeq });
}

const listRowSizes = (items) => items.map((item) => listItemMessages(item).length);

describe('albums', () => {
  it('groups up to ten consecutive photos in a row', () => {
    expect(listRowSizes(buildPhotoItems(new Array(12).fill({})))).toEqual([10, 2]);
  });

  it.each([
    ['another sender', { senderId: 'other' }],
    ['a text', { type: 'text' }],
    ['a reply', { replyToSeq: 1 }],
    ['a later photo', { sentAt: '2027-03-20T12:04:00' }],
  ])('starts a new row for %s', (_name, fields) => {
    expect(listRowSizes(buildPhotoItems([{}, {}, fields]))).toEqual([2, 1]);
  });

  it('starts a new row at the first unread photo', () => {
    expect(listRowSizes(buildPhotoItems([{}, {}, {}], { unreadAfterSeq: 1 }))).toEqual([1, 2]);
  });

  it('includes a pending photo but not a refused one', () => {
    const entries = [
      { clientId: 'pending', type: 'image', queuedAt: NOON },
      { clientId: 'refused', type: 'image', queuedAt: NOON, refusalCode: 'blocked' },
    ];
    expect(listRowSizes(buildPhotoItems([{ senderId: 'reader' }], { entries }))).toEqual([2, 1]);
  });
});

it('adds no day separator for an entry that was queued before the last message', () => {
  const entries = [
    { clientId: 'old', type: 'text', queuedAt: '2027-03-19T12:00:00' },
    { clientId: 'new', type: 'text', queuedAt: NOON },
  ];
  const items = buildPhotoItems([{}], { entries });
  expect(items.map(({ startsDay }) => startsDay)).toEqual([true, false, false]);
});
