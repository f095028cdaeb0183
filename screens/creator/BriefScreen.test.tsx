import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking, Platform } from "react-native";

import { getBrief, getCalendar, recordCheckIn, sendNotice } from "@/api/generated/briefs/briefs";
import { getExperienceDetail } from "@/api/generated/discovery/discovery";
import type { AttendeeBrief } from "@/api/generated/model";
import { withdrawRequest } from "@/api/generated/requests/requests";
import {
  buildAttendeeReceipt,
  buildBrief,
  buildCalendar,
  buildDeliverableStatus,
} from "@/dev/fakeApi/fixtures/attendees";
import { buildExperienceDetail, buildRequestReceipt } from "@/dev/fakeApi/fixtures/discovery";
import { BriefScreen } from "@/screens/creator/BriefScreen";
import { setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

jest.mock("expo-clipboard");

async function renderBrief(overrides: Partial<AttendeeBrief> = {}) {
  server.setResponse(getCalendar, buildCalendar([buildBrief(overrides)]));
  const result = await renderScreen(BriefScreen, { params: { requestId: "1" } });
  await screen.findByText("House rules");
  return result;
}

beforeEach(() => {
  server.setResponse(getExperienceDetail, buildExperienceDetail());
});

it("reads the brief from the calendar without another request", async () => {
  await renderBrief();

  expect(screen.getByText("19:30–19:45")).toBeOnTheScreen();
  expect(server.getRequests(getBrief)).toEqual([]);
});

it("fetches a brief that the calendar lacks", async () => {
  server.setResponse(getCalendar, buildCalendar([]));
  server.setResponse(getBrief, buildBrief());
  await renderScreen(BriefScreen, { params: { requestId: "1" } });

  expect(await screen.findByText("Smart dress.")).toBeOnTheScreen();
});

it("enables check-in on an open screen once refreshInSeconds has elapsed", async () => {
  await renderBrief({ refreshInSeconds: 1 });
  expect(screen.getByRole("button", { name: "I've arrived" })).toBeDisabled();

  server.setResponse(getCalendar, buildCalendar([buildBrief({ canCheckIn: true })]));

  await waitFor(() => expect(screen.getByRole("button", { name: "I've arrived" })).toBeEnabled());
});

it.each([
  ["on_time", "Right on time"],
  ["late", "Checked in, late"],
] as const)("shows the result of a check-in that is %s", async (checkInResult, expectedTitle) => {
  server.setResponse(recordCheckIn, buildAttendeeReceipt({ checkInResult }));
  await renderBrief({ canCheckIn: true });

  await pressButton("I've arrived");

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it("disables check-in with a message while offline", async () => {
  await renderBrief({ canCheckIn: true });

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "I've arrived" })).toBeDisabled();
  expect(screen.getByText(/Reconnect to check in/)).toBeOnTheScreen();
});

it("leads to the deliverable after the check-in", async () => {
  const { onNavigate } = await renderBrief({
    deliverable: buildDeliverableStatus(),
    nextStep: "submit_deliverable",
  });

  await pressButton("Share your proof");

  expect(onNavigate).toHaveBeenCalledWith("Deliverables", { requestId: "1" });
});

it("sends the notice cannot_attend only after a confirmation", async () => {
  server.setResponse(sendNotice, buildAttendeeReceipt());
  await renderBrief();

  await selectRadio("I can't come");
  expect(server.getRequests(sendNotice)).toEqual([]);
  server.setResponse(getCalendar, buildCalendar([buildBrief({ notice: "cannot_attend" })]));
  await pressButton("Tell the host");

  expect(await screen.findByText(/Casa Lumen knows you can't come/)).toBeOnTheScreen();
  expect(server.getRequests(sendNotice)).toMatchObject([{ body: { notice: "cannot_attend" } }]);
});

it("withdraws instead of sending cannot_attend while withdrawal is open", async () => {
  server.setResponse(getExperienceDetail, buildExperienceDetail({ canWithdraw: true }));
  server.setResponse(withdrawRequest, buildRequestReceipt({ state: "withdrawn" }));
  const { hasGoneBack } = await renderBrief();
  await waitFor(() => expect(server.getRequests(getExperienceDetail)).toHaveLength(1));

  await selectRadio("I can't come");
  await pressButton("Yes, withdraw");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(withdrawRequest)).toMatchObject([{ pathParams: { request_id: "1" } }]);
  expect(server.getRequests(sendNotice)).toEqual([]);
});

it("copies every hashtag", async () => {
  await renderBrief();

  await pressButton("Copy all");

  expect(setStringAsync).toHaveBeenCalledWith("#publicitate #casalumen");
});

it("opens the address in the platform's maps app", async () => {
  await renderBrief();

  await userEvent.press(screen.getByRole("link", { name: /Str. Icoanei 18/ }));

  const baseUrl = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0";
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${baseUrl}?q=Str.%20Icoanei%2018%2C%20Bucure%C8%99ti`,
  );
});

it("shows a toast when no app opens the address", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity handles the intent"));
  await renderBrief();

  await userEvent.press(screen.getByRole("link", { name: /Str. Icoanei 18/ }));

  expect(await screen.findByText("No app on this phone can open this link")).toBeOnTheScreen();
});
