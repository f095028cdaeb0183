import { randomUUID } from "node:crypto";

import type { Session } from "@/api/generated/model";
import { submitApplication, updatePartner, updateProfile } from "@/api/generated/profile/profile";
import {
  approveVerification,
  getVerification,
  listVerifications,
  rejectVerification,
} from "@/api/generated/verification/verification";
import { buildVerificationPage } from "@/dev/fakeApi/fixtures/verifications";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { authorizeAs, createAccount, createModerator, uploadPhoto } from "@/tests/arrange/accounts";
import {
  createPendingPartner,
  createVerifiedCreator,
  createVerifiedPartner,
  findQueuedVerification,
} from "@/tests/arrange/members";

const PROFILE = { displayName: "Andrei Stan", city: "cluj-napoca", followers: 18_400 };
const VENUE = {
  name: "Grădina Dorobanți",
  type: "venue",
  addressText: "Calea Dorobanți 172",
  contactRole: "Marketing manager",
  website: "gradina.example.com/meniu",
  companyNumber: "RO 12345678",
} as const;

function createHandle() {
  return `andrei.${randomUUID().slice(0, 4)}`;
}

async function submitProfile(session: Session, socialHandle = createHandle()) {
  const paths = ["portraits/portrait-3", "stories/story-1", "stories/story-4"];
  const photos = await Promise.all(
    paths.map((path) => uploadPhoto(session, `dev/artwork/${path}.jpg`)),
  );
  await submitApplication(
    {
      ...PROFILE,
      socialHandle,
      photos: photos.map((photo) => photo.id),
      interests: ["dining", "fashion", "wellness"],
      acceptsGuidelines: true,
      isAdult: true,
    },
    authorizeAs(session),
  );
  return session;
}

async function createApplicant(socialHandle?: string) {
  return submitProfile(await createAccount("creator"), socialHandle);
}

async function createCreatorChange() {
  const creator = await createVerifiedCreator({ ...PROFILE, socialHandle: createHandle() });
  const change = { ...PROFILE, socialHandle: createHandle(), followers: 24_900, photos: [] };
  await updateProfile(change, authorizeAs(creator));
  return creator;
}

async function openReview(app: AppDriver, member: Session, moderator?: Session) {
  const session = moderator ?? (await createModerator());
  const { id } = await findQueuedVerification(session, member);
  await app.open(session);
  await app.openRoute("VerificationReview", { verificationId: id });
  await app.expectText(app.t("verification.review.details"));
  return id;
}

scenario("queue", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("moderator"));
  await app.expectText("Elena R.");
});

scenario("queue of changes", async ({ app }) => {
  await createCreatorChange();
  await app.open(await logInAs("moderator"));
  await app.pressControl(/^Changes/);
  await app.expectText(PROFILE.displayName);
});

scenario("queue empty", async ({ app }) => {
  await app.setResponse(listVerifications, buildVerificationPage());
  await app.open(await logInAs("moderator"));
  await app.expectText("All caught up");
});

scenario("queue loading", async ({ app }) => {
  await app.holdResponse(listVerifications);
  await app.open(await logInAs("moderator"));
});

scenario("queue error", async ({ app }) => {
  await app.setFailure(listVerifications);
  await app.open(await logInAs("moderator"));
  await app.expectText("Try again");
});

scenario("creator application", MAIN_STATE, async ({ app }) => {
  await openReview(app, await createApplicant());
});

scenario("resubmitted with a duplicate handle", async ({ app }) => {
  const socialHandle = createHandle();
  await createVerifiedCreator({ socialHandle });
  const applicant = await createApplicant();
  const moderator = await createModerator();
  const { id, revision } = await findQueuedVerification(moderator, applicant);
  const reason = "We couldn't find your code in your bio.";
  await rejectVerification(id, { revision, reason }, authorizeAs(moderator));
  await openReview(app, await submitProfile(applicant, socialHandle), moderator);
});

scenario("partner application", async ({ app }) => {
  await openReview(app, await createPendingPartner({ name: "Atelier Mara", type: "brand" }));
});

scenario("creator change", async ({ app }) => {
  await openReview(app, await createCreatorChange());
});

scenario("venue name change", async ({ app }) => {
  const partner = await createVerifiedPartner(VENUE);
  const cover = await uploadPhoto(partner, "dev/artwork/covers/dining-2.jpg");
  await updatePartner({ ...VENUE, name: "Grădina Veche", cover: cover.id }, authorizeAs(partner));
  await openReview(app, partner);
});

scenario("rejection reason", MAIN_STATE, async ({ app }) => {
  await openReview(app, await createApplicant());
  await app.pressControl(app.t("verification.decision.reject"));
  await app.pressControl(app.t("verification.reasons.missingCode.label"));
});

scenario("edited during the review", async ({ app }) => {
  const applicant = await createApplicant();
  await openReview(app, applicant);
  await submitProfile(applicant);
  await app.expectText("I've checked the new version");
});

scenario("decided by another moderator", async ({ app }) => {
  const id = await openReview(app, await createApplicant());
  await approveVerification(id, { revision: 1 }, authorizeAs(await createModerator()));
  await app.expectText(/^Approved$/);
});

scenario("review loading", async ({ app }) => {
  await app.holdResponse(getVerification);
  await app.open(await logInAs("moderator"));
  await app.openRoute("VerificationReview", { verificationId: "1" });
});
