import type { LiveUpdates, Topic, Unsubscribe } from "@/services/LiveUpdates";
import { createEmitter } from "@/utils/createEmitter";

export class FakeLiveUpdates implements LiveUpdates {
  connectedToken: string | null = null;

  private readonly changes = createEmitter<Topic[]>();
  readonly onChange = this.changes.subscribe;
  readonly emitChange = this.changes.emit;

  connect(token: string): Unsubscribe {
    this.connectedToken = token;
    return () => {
      this.connectedToken = null;
    };
  }
}
