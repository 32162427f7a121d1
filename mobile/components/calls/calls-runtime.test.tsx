import {
  advanceTime,
  MEETING_ID,
  PEER,
  pressControl,
  renderCalls,
  runAndSettle,
  SELF,
} from '@/test/call-harness';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getAudioFocusKind } from '@/lib/playback/audio-focus';
import { showToast } from '@/lib/toast';

jest.useFakeTimers();

let app: Awaited<ReturnType<typeof renderCalls>>;
beforeEach(async () => {
  jest.clearAllMocks();
  app = await renderCalls();
});
// Unmounting hangs up, and that request must not reach the next test's server.
afterEach(() => advanceTime(0));

describe('an outgoing call', () => {
  test('plays the ringback and opens no peer connection until it is accepted', async () => {
    await app.dialPeer();
    expect(app.activeResources).toEqual(new Set(['microphone', 'session', 'ringback']));
    expect(app.connections).toHaveLength(0);
  });

  test.each([
    ['declined', 'Call declined'],
    ['missed', 'No answer'],
  ])('that is %s shows its outcome', async (outcome, text) => {
    await app.dialPeer();
    await app.emitEvent('call:end', { outcome });
    expect(screen.getByText(text)).toBeTruthy();
    expect(app.activeResources).toEqual(new Set());
  });

  test('to a busy member shows its outcome', async () => {
    app.server.startReply = { call: app.buildCall([], { outcome: 'busy' }) };
    await app.dialPeer();
    expect(screen.getByText('Busy on another call')).toBeTruthy();
  });

  test('into a full call shows the refusal', async () => {
    app.server.startReply = { error: { code: 'call_full' } };
    await app.dialPeer();
    expect(screen.getByText(/This call is full/)).toBeTruthy();
  });

  test('that is cancelled before the server replies is ended afterwards', async () => {
    let sendReply;
    app.server.startReply = new Promise((resolve) => (sendReply = resolve));
    await app.dialPeer();
    await pressControl('End call');
    await runAndSettle(() => sendReply({ call: app.buildCall([SELF]) }));
    expect(app.listSent('call:end')).toMatchObject([{ meetingId: MEETING_ID }]);
  });

  test("joins the peer's call without ringing when both dial at once", async () => {
    let sendReply;
    app.server.startReply = new Promise((resolve) => (sendReply = resolve));
    await app.dialPeer();
    await app.ringDevice();
    app.server.call = app.buildCall([PEER, SELF]);
    await runAndSettle(() => sendReply({ call: app.server.call }));

    expect(app.activeResources).toEqual(new Set(['microphone', 'session']));
    expect(app.connections).toHaveLength(1);
  });

  test('offers no voice-only option when the microphone is denied', async () => {
    app.deniedDevices.add('microphone').add('camera');
    await app.dialPeer('video');
    expect(screen.getByText('Microphone access is off')).toBeTruthy();
    expect(screen.queryByText('Continue with voice only')).toBeNull();
  });

  test('starts once a denied permission has been granted', async () => {
    app.deniedDevices.add('camera');
    await app.dialPeer('video');
    app.deniedDevices.clear();
    await pressControl('Try again');
    expect(app.listSent('call:start')).toMatchObject([{ mode: 'video', isCameraOn: true }]);
  });
});

describe('an incoming call', () => {
  beforeEach(() => app.ringDevice());

  test('rings without opening the microphone', () => {
    expect(app.activeResources).toEqual(new Set(['ringtone']));
  });

  test('takes the audio focus from the feed', () => {
    expect(getAudioFocusKind()).toBe('call');
  });

  test('stops ringing when another device answers', async () => {
    await app.updateCall([PEER, { ...SELF, clientId: 'tablet' }]);
    expect(app.activeResources).toEqual(new Set());
    expect(showToast).toHaveBeenCalledWith('Answered on another device');
  });

  test('is announced as missed when the caller cancels', async () => {
    await app.emitEvent('call:end', { outcome: 'missed' });
    expect(showToast).toHaveBeenCalledWith('Missed call: Rauf', 'error');
  });

  test('that is declined offline is declined on the next connection', async () => {
    app.disconnectSocket();
    await pressControl('Decline');
    await app.reconnectSocket();
    expect(app.listSent('call:end')).toHaveLength(1);
    expect(app.activeResources).toEqual(new Set());
  });

  test('keeps candidates that arrive before the offer', async () => {
    await pressControl('Accept');
    await app.emitEvent('call:ice', { candidate: 'early', generation: 0 });
    await app.emitEvent('call:offer', { sdp: 'offer', generation: 0 });
    expect(app.connections[0].candidates).toEqual(['early']);
    expect(app.listSent('call:answer')).toMatchObject([{ sdp: 'answer', toUserId: 'peer' }]);
  });
});

describe('a connected call', () => {
  beforeEach(() => app.connectCall('video'));

  test('shows its duration', async () => {
    await advanceTime(65_000);
    expect(screen.getByText('1:05')).toBeTruthy();
  });

  test('mutes the microphone track and syncs the state', async () => {
    await pressControl('Mute');
    expect(app.tracks.microphone.enabled).toBe(false);
    expect(app.listSent('call:sync').at(-1)).toMatchObject({ isMuted: true });
  });

  test('changes the audio route with the speaker switch', async () => {
    await pressControl('Speaker');
    await pressControl('Speaker');
    expect(app.setSpeakerOn.mock.calls).toEqual([[false], [true]]);
  });

  test('releases the camera when it is turned off', async () => {
    await pressControl('Camera');
    expect(app.activeResources).toEqual(new Set(['microphone', 'session']));
  });

  test('flips to the rear camera', async () => {
    await pressControl('Flip camera');
    expect(app.tracks.camera.facingMode).toBe('environment');
  });

  test('releases everything when it ends', async () => {
    await pressControl('End call');
    expect(app.activeResources).toEqual(new Set());
    expect(app.connections[0].connectionState).toBe('closed');
    expect(getAudioFocusKind()).toBeNull();
  });

  test('restarts ICE after a network change', async () => {
    await app.setLinkState('disconnected');
    await advanceTime(2000);
    expect(screen.getAllByText('Reconnecting…')).not.toHaveLength(0);
    expect(app.listSent('call:offer').at(-1)).toMatchObject({ sdp: 'restart offer' });
  });

  test('repeats an offer that was lost with the socket', async () => {
    app.disconnectSocket();
    await app.setLinkState('disconnected');
    await advanceTime(2000);
    await app.reconnectSocket();
    expect(app.listSent('call:offer')).toMatchObject([{ generation: 0 }, { generation: 2 }]);
  });

  test('ignores the answer to an offer that has been replaced', async () => {
    await app.setLinkState('disconnected');
    await advanceTime(2000);
    await app.emitEvent('call:answer', { sdp: 'late answer', generation: 0 });
    expect(app.connections[0].remoteDescription).toBeNull();
  });

  test('keeps its timer across a reconnection', async () => {
    await app.setLinkState('disconnected');
    await advanceTime(20_000);
    await app.setLinkState('connected');
    await advanceTime(20_000);
    expect(screen.getByText('0:40')).toBeTruthy();
  });

  test('fails after 30 s without media, and offers a voice note', async () => {
    await app.setLinkState('failed');
    await advanceTime(30_000);
    expect(app.listSent('call:end')).toMatchObject([{ hasFailed: true }]);
    await pressControl('Send voice note');
    expect(router.navigate).toHaveBeenCalledWith(
      expect.stringContaining('/chats/thread?voiceNote'),
    );
  });

  test('replaces the connection to a peer who joins again', async () => {
    await app.updateCall([SELF, { ...PEER, clientId: 'restarted' }]);
    expect(app.connections.map(({ connectionState }) => connectionState)).toEqual([
      'closed',
      'new',
    ]);
  });
});
