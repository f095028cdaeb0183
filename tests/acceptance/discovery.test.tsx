import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { subHours } from "date-fns";

import { getExperienceDetail } from "@/api/generated/discovery/discovery";
import { updatePreferences } from "@/api/generated/profile/profile";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs } from "@/tests/arrange/accounts";
import { runJob, setServerTime } from "@/tests/arrange/control";
import { publishExperience } from "@/tests/arrange/experiences";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";
import { createConfirmedRequest } from "@/tests/arrange/requests";
import { fillField, pressButton, selectOption, selectRadio } from "@/tests/support/interactions";

it("acceptance check 3: a published dinner invites a matching creator and is in their feed", async () => {
  const creator = await createVerifiedCreator({ interests: ["dining"] });
  await openAppAs(await createVerifiedPartner());

  await pressButton("Create an experience");
  await fillField("Title", "Winter tasting menu");
  await selectRadio("Dining");
  await fillField("Description", "Seven courses at the chef's table.");
  await pressButton("Continue");
  await pressButton(/^Decrease/);
  await pressButton(/^Decrease/);
  await pressButton("Continue");
  await fillField("What's included", "Dinner and wine");
  await pressButton("Continue");
  await pressButton("Publish");
  await pressButton("Done");
  await runJob("send_due_invitations");
  await openAppAs(creator);

  expect(await screen.findByText("Winter tasting menu")).toBeOnTheScreen();
  expect(screen.getByText("2 spots left")).toBeOnTheScreen();
  await userEvent.press(await screen.findByLabelText("1 Invitations"));
  expect(await screen.findByText("Casa Lumen invites you")).toBeOnTheScreen();
});

it("acceptance check 4: filtering by one city shows only that city's cards", async () => {
  const creator = await createVerifiedCreator();
  await updatePreferences(
    {
      extraCities: ["iasi"],
      interests: ["dining"],
      availability: { weekdays: [0, 1, 2, 3, 4, 5, 6], timeFrom: "00:00", timeTo: "23:59" },
    },
    authorizeAs(creator),
  );
  await publishExperience(await createVerifiedPartner(), { title: "Dinner in the capital" });
  await publishExperience(await createVerifiedPartner({ city: "iasi" }), {
    title: "Dinner in Moldavia",
    city: "iasi",
  });
  await openAppAs(creator);
  await screen.findByText("Dinner in the capital");
  await screen.findByText("Dinner in Moldavia");

  await pressButton("Filters");
  await selectOption("City", "Iași");
  await pressButton("Show 1 experience");

  await waitFor(() => expect(screen.queryByText("Dinner in the capital")).not.toBeOnTheScreen());
  expect(await screen.findByText("Dinner in Moldavia")).toBeOnTheScreen();
});

it("acceptance check 5: a request for a full experience is waitlisted at position 1", async () => {
  const partner = await createVerifiedPartner();
  const experience = await publishExperience(partner, { capacity: 1 });
  await createConfirmedRequest(partner, await createVerifiedCreator(), experience.id);
  await openAppAs(await createVerifiedCreator());

  await pressButton(/Winter tasting menu/);
  await pressButton("Join waitlist");

  expect(await screen.findByText("You're number 1 on the waitlist")).toBeOnTheScreen();
});

async function openConfirmedDetail(hoursBeforeStart: number) {
  const [partner, creator] = [await createVerifiedPartner(), await createVerifiedCreator()];
  const experience = await publishExperience(partner);
  await createConfirmedRequest(partner, creator, experience.id);
  const { startAt } = await getExperienceDetail(experience.id, authorizeAs(creator));
  await setServerTime(subHours(startAt, hoursBeforeStart));
  await openAppAs(creator);
  await pressButton(/Winter tasting menu/);
  await screen.findByText("You're in");
  await pressButton("Done");
  await screen.findByText("Your spot is confirmed");
}

it("acceptance check 6: a confirmed creator has no withdraw option 10 hours before", async () => {
  await openConfirmedDetail(10);

  expect(screen.queryByRole("button", { name: /withdraw/i })).not.toBeOnTheScreen();
});

it("lets a confirmed creator withdraw 25 hours before", async () => {
  await openConfirmedDetail(25);

  await pressButton(/withdraw/i);
  await pressButton("Yes, withdraw");

  expect(await screen.findByText("You withdrew")).toBeOnTheScreen();
});
