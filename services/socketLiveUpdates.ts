import { io } from "socket.io-client";

import type { LiveUpdates, Topic } from "@/services/LiveUpdates";
import { createEmitter } from "@/utils/createEmitter";

const MAX_RECONNECT_DELAY_MS = 2000;
const REFUSAL_RETRY_DELAY_MS = 10_000;

export function createSocketLiveUpdates(apiUrl: string): LiveUpdates {
  const changes = createEmitter<Topic[]>();
  const { origin, pathname } = new URL(apiUrl);

  function connect(token: string): () => void {
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, "")}/socket.io`,
      transports: ["websocket"],
      auth: { token },
      forceNew: true,
    });
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO retries a lost connection itself, but not one that the server closed or refused.
    function reconnectAfter(delayMs: number): void {
      timeoutId = setTimeout(() => socket.connect(), delayMs);
    }

    socket.on("change", ({ topics }: { topics: Topic[] }) => changes.emit(topics));
    // Events are not stored, so any of them may have been missed.
    socket.on("connect", () => changes.emit(["account"]));
    socket.on("disconnect", (reason) => {
      // A worker closes all its sockets after an outage; the jitter spreads their return.
      if (reason === "io server disconnect") reconnectAfter(Math.random() * MAX_RECONNECT_DELAY_MS);
    });
    socket.on("connect_error", () => {
      if (socket.active) return;
      // The refetch reveals a revoked session or a suspension, and either ends this connection.
      changes.emit(["account"]);
      reconnectAfter(REFUSAL_RETRY_DELAY_MS);
    });

    return () => {
      clearTimeout(timeoutId);
      socket.disconnect();
    };
  }

  return { connect, onChange: changes.subscribe };
}
