import { screen, waitFor } from "@testing-library/react-native";
import { addMinutes } from "date-fns";

import { getBrief } from "@/api/generated/briefs/briefs";
import { getDeliverable, submitDeliverable } from "@/api/generated/deliverables/deliverables";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs } from "@/tests/arrange/accounts";
import { setServerTime } from "@/tests/arrange/control";
import { publishExperience } from "@/tests/arrange/experiences";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";
import { createConfirmedRequest } from "@/tests/arrange/requests";
import { fillField, openTab, pressButton, selectRadio } from "@/tests/support/interactions";

const STORY_URLS = [1, 2, 3].map((index) => `https://www.instagram.com/stories/ana.pop/${index}`);

/** Confirm a creator for a dinner at 19:30–22:00, and set the clock to `minutes` after its start. */
async function createAttendee(minutes: number) {
  const creator = await createVerifiedCreator();
  const partner = await createVerifiedPartner();
  const experience = await publishExperience(partner);
  const { id: requestId } = await createConfirmedRequest(partner, creator, experience.id);
  const { startAt } = await getBrief(requestId, authorizeAs(creator));
  await setServerTime(addMinutes(startAt, minutes));
  return { creator, partner, requestId };
}

it("acceptance check 7: a check-in 5 minutes after the start, marked present, is on_time", async () => {
  const { creator, partner, requestId } = await createAttendee(5);

  await openAppAs(creator);
  await openTab("Calendar");
  await pressButton(/Check-in is open/);
  await pressButton("I've arrived");
  await screen.findByText("Right on time");

  await openAppAs(partner);
  await pressButton(/Winter tasting menu/);
  await pressButton(/Guest list/);
  await screen.findByText("Checked in at 19:35");
  await pressButton("Mark present: Ana Pop");

  expect(await screen.findByText("On time")).toBeOnTheScreen();
  expect((await getBrief(requestId, authorizeAs(creator))).attendance).toBe("on_time");
});

it("acceptance check 8: submitting 2 Stories shows an error that requires 3–4", async () => {
  const { creator, requestId } = await createAttendee(180);
  await openAppAs(creator);
  await openTab("Calendar");
  await pressButton(/Proof due/);

  for (const [index, url] of STORY_URLS.slice(0, 2).entries()) {
    await pressButton("Paste a Story link");
    await fillField("Story link", url);
    await pressButton("Save link");
    await screen.findByRole("link", { name: `Open Story ${index + 1}` });
  }
  await pressButton("Submit");

  expect(await screen.findByText("Add 3–4 Stories. You have 2 so far.")).toBeOnTheScreen();
  const { state, stories } = await getDeliverable(requestId, authorizeAs(creator));
  expect([state, stories.length]).toEqual(["due", 2]);
});

it("acceptance check 9: on_time, present and content 4 give an unrated creator 4.6", async () => {
  const { creator, partner, requestId } = await createAttendee(180);
  const submission = { stories: STORY_URLS, reviewUrl: "https://maps.app.goo.gl/AbC123" };
  await submitDeliverable(requestId, submission, authorizeAs(creator));
  await openAppAs(creator);
  await openTab("Profile");
  await screen.findByText("Not yet rated");

  await openAppAs(partner);
  await selectRadio(/To rate/);
  await pressButton(/Winter tasting menu/);
  await pressButton(/Attendance/);
  await selectRadio("On time");
  await selectRadio("4 stars");
  await pressButton("Accept proof from Ana Pop");
  await screen.findByText("Accepted");

  await openAppAs(creator);
  await openTab("Profile");

  expect(await screen.findByText("1 visit")).toBeOnTheScreen();
  // The score card and the history load separately, and each shows the score.
  await waitFor(() => expect(screen.getAllByText("4.6")).toHaveLength(2));
});
