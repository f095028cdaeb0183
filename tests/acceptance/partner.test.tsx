import { screen } from "@testing-library/react-native";

import { listDashboardExperiences } from "@/api/generated/dashboard/dashboard";
import { requestAccess } from "@/api/generated/requests/requests";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs } from "@/tests/arrange/accounts";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";
import { fillField, pressButton } from "@/tests/support/interactions";

it("publishes an experience in the editor, then confirms its first request", async () => {
  const partner = await createVerifiedPartner();
  const creator = await createVerifiedCreator({ displayName: "Mara D." });
  await openAppAs(partner);

  await pressButton("Create an experience");
  await fillField("Title", "Garden brunch");
  await fillField("Description", "A long table under the walnut tree.");
  await pressButton("Continue");
  expect(await screen.findByText("Reaches 1 creator")).toBeOnTheScreen();
  await pressButton("Continue");
  await fillField("What's included", "Brunch and coffee");
  await pressButton("Continue");
  await pressButton("Publish");
  await pressButton("Done");
  expect(await screen.findByRole("button", { name: "Cancel experience" })).toBeOnTheScreen();

  const { items } = await listDashboardExperiences({}, authorizeAs(partner));
  expect(items).toMatchObject([{ title: "Garden brunch", state: "published" }]);
  await requestAccess(String(items[0]?.id), authorizeAs(creator));
  await openAppAs(partner);

  await pressButton("Review");
  await pressButton("Confirm: Mara D.");

  expect(await screen.findByText("1 of 4 confirmed")).toBeOnTheScreen();
});
