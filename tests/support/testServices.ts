import { readFile } from "node:fs/promises";

import { FakeLiveUpdates } from "@/dev/services/FakeLiveUpdates";
import { FakePushGateway } from "@/dev/services/FakePushGateway";
import type { DateTimePickerProps, Services } from "@/services/Services";
import { createSocketLiveUpdates } from "@/services/socketLiveUpdates";
import { createSocketPushGateway } from "@/services/socketPushGateway";

export const FakeDateTimePicker = jest.fn((_props: DateTimePickerProps) => null);

export const fakeLiveUpdates = new FakeLiveUpdates();

// Acceptance tests have a real server, and so a real socket.
const realApiUrl = process.env.TEST_API_URL;
const liveUpdates = realApiUrl ? createSocketLiveUpdates(realApiUrl) : fakeLiveUpdates;

export const testServices = {
  apiUrl: realApiUrl ?? "https://api.serata.test",
  liveUpdates,
  pushGateway: new FakePushGateway(createSocketPushGateway(liveUpdates), jest.fn()),
  crashReporter: { setUser: jest.fn(), recordError: jest.fn() },
  screenReader: { announce: jest.fn(), moveFocus: jest.fn() },
  setColorScheme: jest.fn(),
  DateTimePicker: FakeDateTimePicker,
  shareFile: jest.fn(async () => undefined),
  createUploadPart: async () => new File([await readFile("assets/splash-icon.png")], "photo.png"),
} satisfies Services;
