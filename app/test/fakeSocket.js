/**
 * The WebSocket class for a fake backend. Each socket joins `backend.sockets` and is greeted with
 * the newest packet, unless the backend is `offline` or `socketsBlocked`.
 */
export const fakeSocketFor = backend =>
  class {
    open = true;
    openedAt = Date.now();

    constructor() {
      backend.sockets.push(this);
      setTimeout(() => this.deliver(backend.routes['/live/packet']()));
    }

    deliver(bytes) {
      if (!this.open) return;
      if (backend.offline || backend.socketsBlocked) this.close();
      else this.onmessage({data: Uint8Array.from(bytes).buffer});
    }

    close() {
      this.open = false;
      this.onclose?.();
    }
  };
