import type { ComponentType } from "react";
import type { HostInstance } from "react-native";

import type { Me } from "@/api/generated/model";
import type { LiveUpdates } from "@/services/LiveUpdates";
import type { PushGateway } from "@/services/PushGateway";

export interface CrashReporter {
  /** Tag later reports with the account, or remove the tag when `user` is null. */
  setUser(user: Pick<Me, "id" | "role"> | null): void;
  recordError(error: unknown): void;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  /** The IANA zone in which the user reads and picks `value`. Defaults to the device's. */
  timeZone?: string;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface ScreenReader {
  /** Speak `text` after the current speech. */
  announce(text: string): void;
  moveFocus(view: HostInstance): void;
}

/** What the entry point hands to the app. */
export interface Services {
  apiUrl: string;
  crashReporter: CrashReporter;
  liveUpdates: LiveUpdates;
  pushGateway: PushGateway;
  screenReader: ScreenReader;
  /** Set the appearance of native dialogs, pickers and bars. `auto` follows the system. */
  setColorScheme(colorScheme: "light" | "dark" | "auto"): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareFile(file: TextFile): Promise<void>;
  /** Return the multipart value that uploads the local JPEG file at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
}
