import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, render, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { getMe } from "@/api/generated/account/account";
import { logOut, refreshSession } from "@/api/generated/auth/auth";
import { listCities, useListCities } from "@/api/generated/cities/cities";
import { getSession, saveSession } from "@/api/sessionStore";
import { AppProviders } from "@/AppProviders";
import { Button, OfflineBanner, Text } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { buildCity } from "@/dev/fakeApi/fixtures/cities";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { setAirplaneMode, waitUntilCached } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { storeFakeSession } from "@/tests/support/fakeSession";
import { pressButton } from "@/tests/support/interactions";
import { testServices } from "@/tests/support/testServices";

const OFFLINE_BANNER = "Offline — showing saved data";
const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const user = buildUser();

function SessionProbe() {
  const session = useSession();
  const cities = useListCities();
  return (
    <>
      <OfflineBanner />
      <Text>{session.user?.status ?? "signed out"}</Text>
      <Text>{cities.data?.items[0]?.name ?? `no cities: ${cities.status}`}</Text>
      <Button label="Sign out" onPress={session.signOut} />
    </>
  );
}

async function startApp() {
  await cleanup();
  await render(
    <AppProviders services={testServices}>
      <SessionProbe />
    </AppProviders>,
  );
}

async function pressSignOut() {
  await pressButton("Sign out");
  await screen.findByText("signed out");
}

beforeEach(async () => {
  server.setResponse(listCities, { items: [buildCity({ name: "Sibiu" })] });
  server.setResponse(logOut, undefined);
  await storeFakeSession(user);
});

describe("the session", () => {
  it("follows a status change on the server", async () => {
    server.setResponse(getMe, { ...user, status: "suspended" });
    await startApp();
    expect(await screen.findByText("suspended")).toBeOnTheScreen();
  });

  it("ends on a 401", async () => {
    server.setFailure(getMe, { status: 401, code: "unauthenticated" });
    await startApp();
    expect(await screen.findByText("signed out")).toBeOnTheScreen();
  });

  it("survives a late 401 for a replaced token", async () => {
    server.setFailure(listCities, { status: 401, code: "unauthenticated" });
    const releaseResponse = server.holdResponse(listCities);
    await startApp();
    await waitFor(() => expect(server.getRequests(listCities)).toHaveLength(1));

    await act(() => saveSession({ token: "replacement", user }));
    releaseResponse();

    await screen.findByText("no cities: error");
    expect(getSession()?.token).toBe("replacement");
  });

  it("renews a token that is over a day old", async () => {
    await saveSession({ token: "old", user, receivedAt: Date.now() - TWO_DAYS_MS });
    server.setResponse(refreshSession, { token: "renewed", user });
    await startApp();
    await waitFor(() => expect(getSession()?.token).toBe("renewed"));
  });

  it("starts signed out when the stored value is corrupt", async () => {
    await AsyncStorage.setItem("session", "{");
    await startApp();
    expect(await screen.findByText("signed out")).toBeOnTheScreen();
  });

  it("revokes its token at sign-out", async () => {
    await startApp();
    await pressSignOut();
    expect(server.getRequests(logOut)).toMatchObject([{ token: `token-${user.id}` }]);
  });

  it("can be ended offline", async () => {
    await startApp();
    await setAirplaneMode(true);
    await pressSignOut();
    expect(await AsyncStorage.getItem("session")).toBeNull();
  });
});

describe("the persisted cache", () => {
  beforeEach(async () => {
    await startApp();
    await waitUntilCached("Sibiu");
  });

  it("is shown under the banner after a cold start in airplane mode", async () => {
    await setAirplaneMode(true);
    await startApp();
    expect(await screen.findByText("Sibiu")).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText("verified")).toBeOnTheScreen();
  });

  it("is shown under the banner when the connection works and the server does not", async () => {
    server.isReachable = false;
    await startApp();
    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText("Sibiu")).toBeOnTheScreen();
    expect(screen.getByText("verified")).toBeOnTheScreen();
  });

  it("is refetched when the connection returns", async () => {
    await setAirplaneMode(true);
    server.setResponse(listCities, { items: [buildCity({ name: "Oradea" })] });
    await setAirplaneMode(false);
    expect(await screen.findByText("Oradea")).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });

  it("is hidden from another account", async () => {
    await cleanup();
    await storeFakeSession(buildUser({ id: "2" }));
    await setAirplaneMode(true);
    await startApp();
    expect(await screen.findByText("no cities: error")).toBeOnTheScreen();
  });

  it("is removed with the image cache at sign-out", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    await pressSignOut();
    expect(await AsyncStorage.getItem("queryCache")).toBeNull();
    expect(clearDiskCache).toHaveBeenCalled();
  });
});
