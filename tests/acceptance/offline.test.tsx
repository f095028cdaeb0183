import { screen, userEvent } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { getExperienceDetail } from "@/api/generated/discovery/discovery";
import type { Session } from "@/api/generated/model";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs } from "@/tests/arrange/accounts";
import { publishExperience } from "@/tests/arrange/experiences";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";
import { createConfirmedRequest } from "@/tests/arrange/requests";
import { setAirplaneMode, waitUntilCached } from "@/tests/support/device";
import { openTab, pressButton } from "@/tests/support/interactions";
import { renderApp } from "@/tests/support/renderApp";
import { toDateKey } from "@/utils/dateFormatters";

const OPEN_EXPERIENCE = { title: "Sunday brunch", description: "Pancakes on the terrace." };

let creator: Session;
let openExperienceId: string;

// The creator has opened only the feed before the cold start in airplane mode.
beforeEach(async () => {
  const partner = await createVerifiedPartner();
  creator = await createVerifiedCreator();
  const confirmedExperience = await publishExperience(partner, { title: "Winter tasting menu" });
  await createConfirmedRequest(partner, creator, confirmedExperience.id);
  const date = toDateKey(addDays(new Date(), 5));
  openExperienceId = (await publishExperience(partner, { ...OPEN_EXPERIENCE, date })).id;

  await openAppAs(creator);
  await waitUntilCached(OPEN_EXPERIENCE.description);
  await waitUntilCached("/calendar");
  await setAirplaneMode(true);
  await renderApp();
});

it("acceptance check 12: shows cached events offline and blocks a request with a message", async () => {
  await openTab("Calendar");
  expect(await screen.findAllByText("Winter tasting menu")).not.toHaveLength(0);
  expect(screen.getByText("Offline — showing saved data")).toBeOnTheScreen();

  await openTab("Feed");
  await pressButton(/Sunday brunch/);
  await pressButton("Request access");

  expect(screen.getByText(OPEN_EXPERIENCE.description)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Request access" })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  await setAirplaneMode(false);
  expect((await getExperienceDetail(openExperienceId, authorizeAs(creator))).request).toBeNull();
});

it("opens an upcoming brief that was never opened online", async () => {
  await openTab("Calendar");
  const [briefButton] = await screen.findAllByRole("button", { name: /Winter tasting menu/ });
  if (!briefButton) throw new Error("the calendar has no button for the confirmed request");
  await userEvent.press(briefButton);

  expect(await screen.findByText("#CasaLumen")).toBeOnTheScreen();
});
