import { getApps } from "@react-native-firebase/app";
import * as crashlytics from "@react-native-firebase/crashlytics";

import { createCrashlyticsReporter } from "@/services/crashlyticsReporter";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "instance"),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
  setUserId: jest.fn(),
}));

it.each([
  [{ id: "7", role: "partner" } as const, "7", "partner"],
  [null, "", ""],
])("tags reports for user=%j", (user, id, role) => {
  createCrashlyticsReporter().setUser(user);
  expect(jest.mocked(crashlytics.setUserId).mock.calls).toEqual([["instance", id]]);
  expect(jest.mocked(crashlytics.setAttribute).mock.calls).toEqual([["instance", "role", role]]);
});

it("reports only the type of a thrown value that is not an Error", () => {
  createCrashlyticsReporter().recordError({ password: "secret" });
  expect(crashlytics.recordError).toHaveBeenCalledWith(
    "instance",
    new Error("Thrown value of type object"),
  );
});

it("does not initialize Crashlytics in a build without Firebase configuration", () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  createCrashlyticsReporter().recordError(new Error("failure"));
  expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
});
