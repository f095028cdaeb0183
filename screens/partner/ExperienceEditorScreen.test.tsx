import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listCities } from "@/api/generated/cities/cities";
import type { ManagedExperience } from "@/api/generated/model";
import {
  createExperience,
  deleteDraft,
  getManagedExperience,
  getReach,
  updateExperience,
} from "@/api/generated/partner-experiences/partner-experiences";
import { uploadImage } from "@/api/generated/uploads/uploads";
import { buildCity, CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { buildManagedExperience } from "@/dev/fakeApi/fixtures/partner";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { ExperienceEditorScreen } from "@/screens/partner/ExperienceEditorScreen";
import { pickDateTime } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

function renderEditor(params?: object) {
  return renderScreen(ExperienceEditorScreen, { user: buildUser({ role: "partner" }), params });
}

function renderExisting(overrides: Partial<ManagedExperience>, step?: string) {
  server.setResponse(getManagedExperience, buildManagedExperience(overrides));
  return renderEditor({ experienceId: "7", step });
}

beforeEach(() => {
  server.setResponse(listCities, { items: CITIES });
  server.setResponse(getReach, ({ query }) => ({
    creatorCount: query.startTime === "06:00" ? 0 : 48,
  }));
  server.setResponse(createExperience, { id: "7", state: "draft" });
  server.setResponse(updateExperience, { id: "7", state: "published" });
});

it("keeps the first step open until its required fields are filled", async () => {
  await renderEditor();

  await pressButton("Continue");

  expect(await screen.findAllByText("This can't be left empty.")).toHaveLength(2);
  expect(screen.getByRole("tab", { name: "Details" })).toBeSelected();
});

it("saves an incomplete draft with the defaults, and closes", async () => {
  const { hasGoneBack } = await renderEditor();
  await fillField("Title", "Garden brunch");

  await pressButton("Save draft");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(createExperience)).toMatchObject([
    { body: { title: "Garden brunch", description: "", city: "bucuresti", publish: false } },
  ]);
});

it("keeps the input and the idempotency key after a failed save", async () => {
  server.setFailure(createExperience, { status: 500 });
  await renderEditor();
  await fillField("Title", "Garden brunch");

  await pressButton("Save draft");
  await screen.findByText("Couldn't save — try again");
  await pressButton("Save draft");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Garden brunch");
  const [first, second] = server.getRequests(createExperience);
  expect(second?.body).toEqual(first?.body);
});

it("does not save a draft while its cover is uploading", async () => {
  server.holdResponse(uploadImage);
  await renderEditor();
  await pressButton("Add photo");
  await screen.findByLabelText("Uploading");

  await pressButton("Save draft");

  expect(await screen.findByText("Wait until the photo has uploaded.")).toBeOnTheScreen();
  expect(server.getRequests(createExperience)).toEqual([]);
});

it("asks before discarding unsaved input", async () => {
  const { hasGoneBack } = await renderEditor();
  await fillField("Title", "Garden brunch");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});

it("publishes a complete draft from its preview", async () => {
  const { onNavigate } = await renderExisting({ state: "draft" });
  expect(await screen.findByText("#publicitate #CasaLumen #meniudeiarnă")).toBeOnTheScreen();

  await pressButton("Publish");
  await pressButton("Done");

  expect(server.getRequests(updateExperience)).toMatchObject([{ body: { publish: true } }]);
  expect(onNavigate).toHaveBeenCalledWith("ManageExperience", { experienceId: "7" });
});

it("does not save the partner's cover and address as the experience's own", async () => {
  await renderExisting({ cover: buildImage() });

  await pressButton("Save changes");

  await screen.findByText("Saved");
  expect(server.getRequests(updateExperience)).toMatchObject([
    { body: { coverId: null, addressText: "" } },
  ]);
});

it.each([
  ["brief.rules", "contact_details", { phrase: "0712 034 567" }, "Brief", /0712 034 567/],
  ["capacity", "capacity_below_confirmed", { count: 3 }, "When & where", /confirmed 3 guests/],
] as const)("opens the step of a refused %s", async (field, code, params, step, message) => {
  server.setFailure(updateExperience, { code, params, fieldErrors: [{ field, code, params }] });
  await renderExisting({});

  await pressButton("Save changes");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: step })).toBeSelected();
});

it("recounts the reach when the start changes", async () => {
  await renderExisting({ state: "draft" }, "schedule");
  expect(await screen.findByText("Reaches 48 creators")).toBeOnTheScreen();

  await pressButton(/Starts/);
  await pickDateTime(new Date(2027, 0, 15, 6, 0));

  expect(await screen.findByText("No creators match yet")).toBeOnTheScreen();
});

it("sends the picked wall-clock time for a city in another zone", async () => {
  const city = buildCity({ slug: "london", timeZone: "Europe/London" });
  server.setResponse(listCities, { items: [city] });
  await renderExisting({ city: city.slug, timeZone: city.timeZone }, "schedule");
  await pressButton(/Ends/);
  await pickDateTime(new Date(2027, 0, 15, 1, 0));
  expect(screen.getByText("Ends the next day")).toBeOnTheScreen();

  await pressButton("Save changes");

  await screen.findByText("Saved");
  expect(server.getRequests(updateExperience)).toMatchObject([
    { body: { date: "2027-01-15", startTime: "19:30", endTime: "01:00" } },
  ]);
});

it("warns about rewarded reviews while a review is required", async () => {
  await renderExisting({ state: "draft" }, "brief");
  expect(await screen.findByText(/Google and Tripadvisor/)).toBeOnTheScreen();

  await fireEvent(screen.getByRole("switch", { name: "Ask for a review" }), "valueChange", false);

  expect(screen.queryByText(/Google and Tripadvisor/)).not.toBeOnTheScreen();
});

it("deletes a draft after a confirmation", async () => {
  server.setResponse(deleteDraft, undefined);
  const { hasGoneBack } = await renderExisting({ state: "draft" });

  await pressButton("Delete draft");
  await pressButton("Delete");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(deleteDraft)).toHaveLength(1);
});
