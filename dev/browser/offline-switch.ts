let isOffline = false;
const openSockets = new Set<WebSocket>();

/** Routes this tab's API traffic through `setOffline`. Metro's own connection stays up. */
export function installOfflineSwitch(apiUrl: string): void {
  const apiHost = new URL(apiUrl).host;

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (new URL(url).host !== apiHost) return;
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
      if (isOffline) this.close();
    }
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit) {
      if (isOffline) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      else super.send(body);
    }
  };
}

export function setOffline(value: boolean): void {
  isOffline = value;
  if (isOffline) openSockets.forEach((socket) => socket.close());
  Object.defineProperty(navigator, 'onLine', { value: !isOffline, configurable: true });
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}
