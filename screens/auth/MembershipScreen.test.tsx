import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { getMe, sendEmailCode } from "@/api/generated/account/account";
import { listCities } from "@/api/generated/cities/cities";
import { submitOnboarding } from "@/api/generated/profile/profile";
import { CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { MembershipScreen } from "@/screens/auth/MembershipScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectOption } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

it("submits a partner's onboarding with null for the empty optional fields", async () => {
  const pendingPartner = buildUser({ role: "partner", status: "pending" });
  server.setResponse(listCities, { items: CITIES });
  server.setResponse(submitOnboarding, pendingPartner);
  await renderScreen(MembershipScreen, { user: { ...pendingPartner, partner: null } });
  await fillField("Venue or brand name", "Casa Lumen");
  await selectOption("City", "Cluj-Napoca");
  await fillField("Address", "Str. Icoanei 18");
  await fillField("Your role", "Manager");
  server.setResponse(getMe, pendingPartner);

  await pressButton("Submit for review");

  await waitFor(() =>
    expect(server.getRequests(submitOnboarding)[0]?.body).toEqual({
      name: "Casa Lumen",
      type: "venue",
      city: "cluj-napoca",
      addressText: "Str. Icoanei 18",
      cover: null,
      contactRole: "Manager",
      website: null,
      companyNumber: null,
    }),
  );
});

it("copies a pending creator's bio code", async () => {
  await renderScreen(MembershipScreen, { user: buildUser({ status: "pending" }) });

  await pressButton("Copy code");

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith("SERATA-7KQ4M");
});

it("sends a code before it opens the email confirmation", async () => {
  server.setResponse(sendEmailCode, undefined);
  const user = buildUser({ status: "pending", emailConfirmed: false });
  const { onNavigate } = await renderScreen(MembershipScreen, { user });

  await pressButton(/Confirm your email/);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("ConfirmEmail", undefined));
  expect(server.getRequests(sendEmailCode)).toHaveLength(1);
});

it.each([
  ["creator", "Application"],
  ["partner", "PartnerOnboarding"],
] as const)("shows a rejected %s the reason and opens %s", async (role, routeName) => {
  const user = buildUser({ role, status: "rejected", statusReason: "Not enough detail." });
  const { onNavigate } = await renderScreen(MembershipScreen, { user });

  await pressButton("Edit and resubmit");

  expect(screen.getByText("Not enough detail.")).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});

it.each([
  ["pending", "Help Center"],
  ["rejected", "Help Center"],
  ["suspended", "Contact support"],
] as const)("offers help, sign-out and deletion while %s", async (status, helpLabel) => {
  const { onNavigate } = await renderScreen(MembershipScreen, { user: buildUser({ status }) });

  await pressButton(helpLabel);

  expect(onNavigate).toHaveBeenCalledWith("HelpCenter", undefined);
  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete account" })).toBeOnTheScreen();
});
