import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { listCities } from "@/api/generated/cities/cities";
import { submitApplication } from "@/api/generated/profile/profile";
import { uploadImage } from "@/api/generated/uploads/uploads";
import { CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { ApplicationScreen } from "@/screens/auth/ApplicationScreen";
import { fillApplication } from "@/tests/support/application";
import { denyPhotoPermission } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, toggleCheckbox } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const NEW_APPLICANT = buildUser({ status: "pending", creator: null });
const REJECTED_APPLICANT = buildUser({ status: "rejected", statusReason: "The code is missing." });

beforeEach(() => {
  server.setResponse(listCities, { items: CITIES });
  server.setResponse(uploadImage, buildImage("portrait"));
  server.setResponse(submitApplication, buildUser({ status: "pending" }));
});

it("sends the parsed follower count, the handle as typed and the photo ids", async () => {
  await renderScreen(ApplicationScreen, { user: NEW_APPLICANT });
  await fillApplication();
  await pressButton("Add photo");
  await screen.findByRole("button", { name: "Remove photo 1" });

  await pressButton("Submit application");

  await screen.findByText("Sent for review");
  expect(server.getRequests(submitApplication)[0]?.body).toEqual({
    displayName: "Ioana M.",
    city: "bucuresti",
    socialPlatform: "instagram",
    socialHandle: " @Ana.Pop ",
    followers: 12_500,
    photos: ["portrait"],
    interests: ["dining"],
    isAdult: true,
    acceptsGuidelines: true,
  });
});

it("shows an error beside each missing value and sends nothing", async () => {
  await renderScreen(ApplicationScreen, { user: NEW_APPLICANT });

  await pressButton("Submit application");

  expect(await screen.findAllByText("This can't be left empty.")).toHaveLength(2);
  for (const message of [
    "Make a choice here.",
    "Type a number such as 12500 or 12.5K.",
    "Choose at least one interest.",
    "Serata is for people aged 18 or older.",
    "Accept the guidelines to apply.",
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(server.getRequests(submitApplication)).toEqual([]);
});

it("repeats the follower count as it was parsed", async () => {
  await renderScreen(ApplicationScreen, { user: NEW_APPLICANT });

  await fillField("Followers", "1,2 mil.");

  expect(screen.getByText("1,200,000 followers")).toBeOnTheScreen();
});

it("keeps the input when the server fails", async () => {
  server.setFailure(submitApplication);
  await renderScreen(ApplicationScreen, { user: NEW_APPLICANT });
  await fillApplication();

  await pressButton("Submit application");

  expect(await screen.findByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Ioana M.");
});

it("links to the phone's settings when photo access is denied", async () => {
  denyPhotoPermission();
  await renderScreen(ApplicationScreen, { user: NEW_APPLICANT });

  await pressButton("Add photo");
  await pressButton("Open settings");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it("uploads a failed photo again without picking it again", async () => {
  server.setFailure(uploadImage);
  await renderScreen(ApplicationScreen, { user: NEW_APPLICANT });
  await pressButton("Add photo");
  await screen.findByRole("button", { name: "Upload again" });
  server.setResponse(uploadImage, buildImage());

  await pressButton("Upload again");

  expect(await screen.findByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
});

it("blocks submission until a running upload ends", async () => {
  const releaseUpload = server.holdResponse(uploadImage);
  await renderScreen(ApplicationScreen, { user: REJECTED_APPLICANT });
  await pressButton("Add photo");
  await screen.findByLabelText("Uploading");

  await pressButton("Submit application");
  await screen.findByText("Wait until the photo has uploaded.");
  releaseUpload();

  await waitFor(() => expect(screen.queryByText("Wait until the photo has uploaded.")).toBeNull());
  expect(server.getRequests(submitApplication)).toEqual([]);
});

it("resubmits a rejected application from its earlier values and goes back", async () => {
  const { hasGoneBack } = await renderScreen(ApplicationScreen, { user: REJECTED_APPLICANT });
  expect(screen.getByText("The code is missing.")).toBeOnTheScreen();

  await toggleCheckbox("Spa");
  await pressButton("Submit application");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(submitApplication)[0]?.body).toMatchObject({
    displayName: "Ana Pop",
    interests: ["dining", "spa"],
  });
});
