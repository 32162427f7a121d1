import { createDirectThread, createGroupThread } from '@eloba/server/test/chats';
import type { TestMember } from '@eloba/server/test/members';
import type { Page } from '@playwright/test';
import { expect, type Fixtures } from './fixtures';

type CallFixtures = Pick<Fixtures, 'openApp' | 'server'>;

const DISPLAY_NAMES = ['Aysel Məmmədova', 'Rauf Əliyev', 'Leyla Həsənova'];
const MEDIA_TIMEOUT_MS = 60_000;

/** Runs in the page. Records its peer connections and captured tracks for the assertions below. */
function observeWebRtc() {
  const observed = { connections: [], tracks: [] };
  window.observedWebRtc = observed;
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      observed.connections.push(this);
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
    // Small frames let several browsers encode on two cores.
    const smallVideo = video && { ...video, width: 320, height: 240, frameRate: 5 };
    const stream = await getUserMedia({ audio, video: smallVideo });
    observed.tracks.push(...stream.getTracks());
    return stream;
  };
}

export async function openCallDevice(
  openApp: Fixtures['openApp'],
  member: TestMember,
  path: string,
  permissions = ['camera', 'microphone'],
): Promise<Page> {
  const page = await openApp(member, path, { permissions });
  await page.evaluate(observeWebRtc);
  return page;
}

/** Creates a direct thread for two members, or a group chat for three. */
export async function createCallThread(server: Fixtures['server'], memberCount = 2) {
  const members = await Promise.all(
    DISPLAY_NAMES.slice(0, memberCount).map((displayName) => server.createMember({ displayName })),
  );
  const [caller, ...callees] = members;
  const threadId =
    memberCount === 2
      ? await createDirectThread(caller, callees[0])
      : await createGroupThread(caller, callees, 'Novruz 2027');
  return { members, threadId };
}

/** Opens the thread on the first member's device, and another screen on the others'. */
export async function openCallDevices({ openApp, server }: CallFixtures, memberCount = 2) {
  const { members, threadId } = await createCallThread(server, memberCount);
  return Promise.all(
    members.map((member, index) =>
      openCallDevice(openApp, member, index === 0 ? `/chats/${threadId}` : '/more'),
    ),
  );
}

export async function connectCall([caller, ...callees]: Page[], buttonName: string) {
  await caller.getByRole('button', { name: buttonName }).tap();
  for (const callee of callees) await callee.getByRole('button', { name: 'Accept' }).tap();
}

/** Lists the WebRTC statistics of `type` from all open peer connections of `page`. */
export function listStatistics(page: Page, type: RTCStatsType) {
  return page.evaluate(async (expectedType) => {
    const { connections } = window.observedWebRtc;
    const open = connections.filter(({ signalingState }) => signalingState !== 'closed');
    const reports = await Promise.all(open.map((connection) => connection.getStats()));
    return reports
      .flatMap((report) => [...report.values()])
      .filter((entry) => entry.type === expectedType);
  }, type);
}

/** Waits until `page` plays new sound, or decodes new frames, from each of `peerCount` peers. */
export async function expectInboundMedia(page: Page, kind: 'audio' | 'video', peerCount = 1) {
  const counterName = kind === 'audio' ? 'totalAudioEnergy' : 'framesDecoded';
  const baseline = await listStatistics(page, 'inbound-rtp');
  const getBaseline = (id) => baseline.find((entry) => entry.id === id)?.[counterName] ?? 0;
  async function countActiveStreams() {
    const entries = await listStatistics(page, 'inbound-rtp');
    return entries.filter((entry) => entry[counterName] > getBaseline(entry.id)).length;
  }
  await expect.poll(countActiveStreams, { timeout: MEDIA_TIMEOUT_MS }).toBe(peerCount);
}

export function listLiveTrackKinds(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.observedWebRtc.tracks
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind }) => kind),
  );
}

/** Holds each offer and answer of `page` back until a candidate has been sent ahead of it. */
export async function sendCandidatesFirst(page: Page) {
  await page.evaluate(() => {
    const { send } = WebSocket.prototype;
    const heldFrames = [];
    WebSocket.prototype.send = function (frame) {
      if (/"call:(offer|answer)"/.test(frame)) return void heldFrames.push(frame);
      send.call(this, frame);
      if (!/"call:ice"/.test(frame)) return;
      const acknowledgement = `43${frame.match(/^42(\d+)/)[1]}[`;
      this.addEventListener('message', ({ data }) => {
        if (!data.startsWith(acknowledgement)) return;
        for (const heldFrame of heldFrames.splice(0)) send.call(this, heldFrame);
      });
    };
  });
}

/** Makes the peer connection report `state`, as after a network change. Null undoes that. */
export async function overrideConnectionState(page: Page, state: RTCPeerConnectionState | null) {
  await page.evaluate((value) => {
    const [connection] = window.observedWebRtc.connections;
    if (value) Object.defineProperty(connection, 'connectionState', { value, configurable: true });
    else delete connection.connectionState;
    connection.dispatchEvent(new Event('connectionstatechange'));
  }, state);
}
