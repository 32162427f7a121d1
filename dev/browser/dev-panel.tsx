import './dev-panel.css';
import { useEffect, useState } from 'react';
import { AppRegistry } from 'react-native';
import { getFontScale, setFontScale } from './font-scale';
import { installOfflineSwitch, setOffline } from './offline-switch';

const REFRESH_INTERVAL_MS = 1000;
const LARGE_FONT_SCALE = 2;
const wideWindow = window.matchMedia('(min-width: 760px)');

interface PanelData {
  accounts: { address: string; city: string; role?: string }[];
  codes: { address: string; code: string }[];
}

function CopyRow({ text, detail }: { text: string; detail: string }) {
  return (
    <button title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      <code>{text}</code> <small>{detail}</small>
    </button>
  );
}

function DevPanel({ apiUrl }: { apiUrl: string }) {
  const [data, setData] = useState<PanelData>();

  useEffect(() => {
    const timer = setInterval(async () => {
      if (!wideWindow.matches || document.hidden) return;
      const response = await fetch(`${apiUrl}/dev/panel`).catch(() => undefined);
      setData(response?.ok ? await response.json() : undefined);
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <div>
      <h1>Development</h1>
      <p>Each browser tab is its own device. Click a value to copy it.</p>
      <label>
        <input type="checkbox" onChange={(event) => setOffline(event.target.checked)} /> Offline
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={getFontScale() > 1}
          onChange={(event) => setFontScale(event.target.checked ? LARGE_FONT_SCALE : 1)}
        />
        Large text
      </label>
      <h2>Test accounts</h2>
      {data?.accounts.map(({ address, city, role }) => (
        <CopyRow key={address} text={address} detail={role ?? city} />
      ))}
      <h2>Latest codes</h2>
      {data?.codes.map(({ address, code }) => (
        <CopyRow key={address + code} text={code} detail={address} />
      ))}
      {data?.codes.length === 0 && <p>Ask for a code in the app.</p>}
    </div>
  );
}

export function mountDevPanel(apiUrl: string): void {
  installOfflineSwitch(apiUrl);
  // react-native-web reads the window's width here, and the app must see its frame's width.
  Object.defineProperty(window.visualViewport, 'width', {
    get: () => document.getElementById('root')?.clientWidth,
  });

  const rootTag = document.body.appendChild(document.createElement('aside'));
  rootTag.className = 'dev-panel';
  AppRegistry.registerComponent('DevPanel', () => DevPanel);
  AppRegistry.runApplication('DevPanel', { rootTag, initialProps: { apiUrl } });
}
