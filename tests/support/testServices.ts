import { readFile } from "node:fs/promises";

import type { DateTimePickerProps, Services } from "@/services/Services";

export const FakeDateTimePicker = jest.fn((_props: DateTimePickerProps) => null);

export const testServices = {
  apiUrl: process.env.TEST_API_URL ?? "https://api.serata.test",
  crashReporter: { setUser: jest.fn(), recordError: jest.fn() },
  DateTimePicker: FakeDateTimePicker,
  shareFile: jest.fn(async () => undefined),
  createUploadPart: async () => new File([await readFile("assets/splash-icon.png")], "photo.png"),
} satisfies Services;
