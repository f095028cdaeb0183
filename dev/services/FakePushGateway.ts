import type { ActivityItem } from "@/api/generated/model";
import type { Unsubscribe } from "@/services/LiveUpdates";
import type { PushGateway, PushPermission } from "@/services/PushGateway";
import { createEmitter } from "@/utils/createEmitter";

const FAKE_PUSH_TOKEN = "fake-push-token";

/** Issues and logs a token, emits scripted notifications, and passes on those of `source`. */
export class FakePushGateway implements PushGateway {
  permissionStatus: PushPermission = "granted";

  private readonly notifications = createEmitter<ActivityItem>();

  constructor(
    private readonly source: PushGateway,
    private readonly log: (message: string) => void,
  ) {}

  async register(): Promise<string | null> {
    if (this.permissionStatus === "denied") return null;
    this.log(`FakePushGateway registered pushToken=${FAKE_PUSH_TOKEN}`);
    return FAKE_PUSH_TOKEN;
  }

  onReceive(callback: (notification: ActivityItem) => void): Unsubscribe {
    const subscriptions = [this.notifications.subscribe(callback), this.source.onReceive(callback)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async permission(): Promise<PushPermission> {
    return this.permissionStatus;
  }

  emitNotification(notification: ActivityItem): void {
    this.notifications.emit(notification);
  }
}
