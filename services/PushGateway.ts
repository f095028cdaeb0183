import type { ActivityItem } from "@/api/generated/model";
import type { Unsubscribe } from "@/services/LiveUpdates";

export type PushPermission = "granted" | "denied";

export interface PushGateway {
  /** Return the device's push token, or null without permission. */
  register(): Promise<string | null>;
  onReceive(callback: (notification: ActivityItem) => void): Unsubscribe;
  permission(): Promise<PushPermission>;
}
