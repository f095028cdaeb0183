import { screen, waitFor } from "@testing-library/react-native";

import { getMe } from "@/api/generated/account/account";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs, createModerator } from "@/tests/arrange/accounts";
import { addPostReports, openTicket, publishPost } from "@/tests/arrange/community";
import { createVerifiedCreator } from "@/tests/arrange/members";
import { fillField, openTab, pressButton, selectRadio } from "@/tests/support/interactions";

it("acceptance check 10: a third member's report removes the post from the feed", async () => {
  const text = "10,000 followers in a week, guaranteed.";
  const post = await publishPost(await createVerifiedCreator({ displayName: "Radu P." }), text);
  await addPostReports(post.id, [{ reason: "spam" }, { reason: "spam" }]);
  await openAppAs(await createVerifiedCreator());
  await openTab("Community");
  expect(await screen.findByText(text)).toBeOnTheScreen();

  await pressButton("Options for the post by Radu P.");
  await pressButton(/Report post/);
  await selectRadio(/Spam or advertising/);
  await pressButton("Send report");
  await pressButton("Done");

  expect(await screen.findByText("Start the conversation")).toBeOnTheScreen();
  expect(screen.queryByText(text)).toBeNull();
});

it("lists a new post as soon as the composer closes", async () => {
  await openAppAs(await createVerifiedCreator());
  await openTab("Community");
  await pressButton("New post");
  await fillField("Your post", "Ce seară! 🍷");
  await pressButton("Post");

  expect(await screen.findByText("Ce seară! 🍷")).toBeOnTheScreen();
});

it("clears the Tickets badge when a moderator answers the open ticket", async () => {
  await openTicket(await createVerifiedCreator(), { subject: "My city", body: "I moved." });
  await openAppAs(await createModerator());
  await openTab("1 Tickets");
  await pressButton(/My city/);
  await fillField("Your answer", "Add it in Profile.");
  await pressButton("Send answer");
  await pressButton("Close ticket");

  expect(await screen.findByText("Everyone has an answer")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Tickets")).toBeOnTheScreen();
});

it("suspends a member whom a moderator found by a name without diacritics", async () => {
  const creator = await createVerifiedCreator({ displayName: "Ștefan M." });
  await createVerifiedCreator({ displayName: "Radu P." });
  await openAppAs(await createModerator());
  await openTab("Account");
  await pressButton(/Members/);
  await screen.findByText("Radu P.");
  await fillField("Name, email or handle", "stefan");
  await waitFor(() => expect(screen.queryByText("Radu P.")).toBeNull());

  await pressButton(/Ștefan M\./);
  await pressButton("Suspend account");
  await fillField("Reason", "Three no-shows.");
  await pressButton("Suspend");
  await screen.findByRole("button", { name: "Reinstate account" });

  const me = await getMe(authorizeAs(creator));
  expect(me).toMatchObject({ status: "suspended", statusReason: "Three no-shows." });
});
