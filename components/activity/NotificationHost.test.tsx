import { act, cleanup, screen, waitFor } from "@testing-library/react-native";

import { getActivityAlert, getUnreadCount, savePushToken } from "@/api/generated/activity/activity";
import { clearSession } from "@/api/sessionStore";
import { ActivityButton } from "@/components/activity/ActivityButton";
import { NotificationHost } from "@/components/activity/NotificationHost";
import { PushPermissionBanner } from "@/components/activity/PushPermissionBanner";
import { buildActivityItem } from "@/dev/fakeApi/fixtures/activity";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";
import { fakeLiveUpdates, testServices } from "@/tests/support/testServices";

const { pushGateway } = testServices;
const BANNER_TITLE = "Push notifications are off";

function TestScreen() {
  return (
    <>
      <ActivityButton />
      <PushPermissionBanner />
      <NotificationHost />
    </>
  );
}

async function emitActivityChange() {
  await act(async () => fakeLiveUpdates.emitChange(["activity"]));
}

describe("live updates", () => {
  it("refetches the badge and shows an alert when a notification arrives", async () => {
    await renderScreen(TestScreen);
    await screen.findByText(BANNER_TITLE);
    server.setResponse(getUnreadCount, { count: 1 });
    server.setResponse(getActivityAlert, { item: buildActivityItem() });

    await emitActivityChange();

    expect(await screen.findByText("You're confirmed")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Activity, 1 unread notification")).toBeOnTheScreen();
  });

  it("does not repeat a dismissed alert", async () => {
    pushGateway.permissionStatus = "granted";
    server.setResponse(savePushToken, undefined);
    server.setResponse(getActivityAlert, { item: buildActivityItem() });
    await renderScreen(TestScreen);
    await emitActivityChange();
    await pressButton("Dismiss");
    server.setResponse(getUnreadCount, { count: 2 });

    await emitActivityChange();

    await screen.findByLabelText("Activity, 2 unread notifications");
    expect(screen.queryByText("You're confirmed")).toBeNull();
  });

  it("disconnects while offline and reconnects afterwards", async () => {
    await renderScreen(TestScreen);

    await setAirplaneMode(true);
    await waitFor(() => expect(fakeLiveUpdates.connectedToken).toBeNull());
    await setAirplaneMode(false);

    await waitFor(() => expect(fakeLiveUpdates.connectedToken).toBe("token-1"));
  });

  it("disconnects at sign-out", async () => {
    await renderScreen(TestScreen);
    expect(fakeLiveUpdates.connectedToken).toBe("token-1");

    await act(clearSession);

    expect(fakeLiveUpdates.connectedToken).toBeNull();
  });

  it("does not connect a suspended user", async () => {
    await renderScreen(TestScreen, { user: buildUser({ status: "suspended" }) });
    await screen.findByText(BANNER_TITLE);

    expect(fakeLiveUpdates.connectedToken).toBeNull();
  });
});

describe("PushGateway", () => {
  it("saves the token and shows no banner when permission is granted", async () => {
    pushGateway.permissionStatus = "granted";
    server.setResponse(savePushToken, undefined);
    await renderScreen(TestScreen);

    await waitFor(() =>
      expect(server.getRequests(savePushToken)).toMatchObject([
        { body: { pushToken: "fake-push-token" } },
      ]),
    );
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it("saves no token and shows the banner when permission is denied", async () => {
    await renderScreen(TestScreen);

    expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
    expect(server.getRequests(savePushToken)).toEqual([]);
  });

  it("keeps the banner dismissed after a restart", async () => {
    await renderScreen(TestScreen);
    await pressButton("Dismiss");
    await cleanup();
    server.setResponse(getUnreadCount, { count: 3 });

    await renderScreen(TestScreen);

    await screen.findByLabelText("Activity, 3 unread notifications");
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it("shows a scripted notification as an alert", async () => {
    await renderScreen(TestScreen);

    await act(async () => pushGateway.emitNotification(buildActivityItem()));

    expect(await screen.findByText(/Casa Lumen expects you/)).toBeOnTheScreen();
  });
});
