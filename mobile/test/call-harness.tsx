import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CallsRuntime } from '@/components/calls/calls-runtime';
import { startCall } from '@/lib/calls/call-commands';
import { realtime } from '@/lib/realtime/realtime';
import { createFakeCallServices } from './fake-call-services';
import { createRealtimeEmitter } from './realtime-emitter';
import { installTestServices } from './test-services';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'own-device' }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/lib/toast');
jest.mock('@/hooks/common/use-account', () => ({
  useAccount: () => ({ id: 'own', displayName: 'Aysel' }),
}));

const CHAT = { threadId: 'thread', title: 'Rauf', avatarUrl: null, isGroup: false };
export const MEETING_ID = 'meeting';
export const SELF = { user: { id: 'own', displayName: 'Aysel' }, clientId: 'own-device' };
export const PEER = { user: { id: 'peer', displayName: 'Rauf' }, clientId: 'peer-device' };

/** Runs `action`, then everything that becomes due within `elapsedMs` on the fake clock. */
export function runAndSettle(action: () => unknown, elapsedMs = 0) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(elapsedMs);
  });
}

export const advanceTime = (elapsedMs: number) => runAndSettle(() => {}, elapsedMs);

export function pressControl(label: string) {
  const control = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.press(control));
}

function buildCall(participants, fields = {}) {
  const ids = { threadId: CHAT.threadId, meetingId: MEETING_ID };
  return { ...ids, mode: 'voice', groupName: null, participants, ...fields };
}

/** Mounts the calls runtime on fake devices and a scripted server. */
export async function renderCalls() {
  const { services, ...devices } = createFakeCallServices();
  const server = { call: null, startReply: null };
  const sentEvents = [];
  const socket = createRealtimeEmitter((name, payload) => {
    sentEvents.push({ name, payload });
    if (name === 'call:start' && server.startReply) return server.startReply;
    if (name === 'call:start') server.call = buildCall([SELF]);
    if (name === 'call:accept') server.call = buildCall([PEER, SELF]);
    if (name === 'call:end') server.call = null;
    return { call: server.call };
  });

  installTestServices({ ...services, connectRealtime: socket.connectRealtime });
  realtime.open('token', {});
  socket.connect();
  render(
    <HeroUINativeProvider config={{ toast: false, devInfo: { stylingPrinciples: false } }}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <CallsRuntime />
      </SafeAreaInsetsContext>
    </HeroUINativeProvider>,
  );
  await advanceTime(0);

  function emitEvent(name: string, payload = {}) {
    const source = { meetingId: MEETING_ID, fromUserId: PEER.user.id };
    return runAndSettle(() => socket.emit(name, { ...source, ...payload }));
  }

  function updateCall(participants, fields = {}) {
    server.call = buildCall(participants, fields);
    return emitEvent('call:updated');
  }

  const dialPeer = (mode = 'voice') => runAndSettle(() => startCall(CHAT, mode));
  const setLinkState = (state: string) =>
    runAndSettle(() => devices.connections.at(-1).setConnectionState(state));

  return {
    ...devices,
    server,
    buildCall,
    emitEvent,
    updateCall,
    dialPeer,
    setLinkState,
    ringDevice: () => updateCall([PEER], { isRinging: true }),
    listSent: (name: string) =>
      sentEvents.filter((event) => event.name === name).map(({ payload }) => payload),
    disconnectSocket: socket.disconnect,
    reconnectSocket: () => runAndSettle(socket.connect),
    async connectCall(mode = 'voice') {
      await dialPeer(mode);
      await updateCall([SELF, PEER]);
      await setLinkState('connected');
    },
  };
}
