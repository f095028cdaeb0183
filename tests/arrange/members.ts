import { getMe } from "@/api/generated/account/account";
import type { ApplicationBody, OnboardingBody, Session } from "@/api/generated/model";
import { submitApplication, submitOnboarding } from "@/api/generated/profile/profile";
import {
  approveVerification,
  getVerification,
  listVerifications,
  rejectVerification,
} from "@/api/generated/verification/verification";
import { authorizeAs, createAccount, createModerator } from "@/tests/arrange/accounts";

/** Create an applicant in București who is interested in dining and always available. */
export async function createPendingCreator(overrides: Partial<ApplicationBody> = {}) {
  const session = await createAccount("creator");
  const body: ApplicationBody = {
    displayName: "Ana Pop",
    city: "bucuresti",
    socialHandle: `ana.pop.${session.user.id}`,
    followers: 12_500,
    photos: [],
    interests: ["dining"],
    acceptsGuidelines: true,
    isAdult: true,
    ...overrides,
  };
  return { ...session, user: await submitApplication(body, authorizeAs(session)) };
}

export async function createPendingPartner(overrides: Partial<OnboardingBody> = {}) {
  const session = await createAccount("partner");
  const body: OnboardingBody = {
    name: "Casa Lumen",
    type: "venue",
    city: "bucuresti",
    addressText: "Str. Icoanei 18",
    contactRole: "Manager",
    ...overrides,
  };
  return { ...session, user: await submitOnboarding(body, authorizeAs(session)) };
}

/** Return the application or profile change of `member` that awaits a decision. */
export async function findQueuedVerification(moderator: Session, member: Session) {
  const { email, status, creator, partner } = await getMe(authorizeAs(member));
  const kind = status === "verified" ? "profile_change" : "application";
  const name = creator?.displayName ?? partner?.pendingChange?.name ?? partner?.name;
  let cursor: string | null = null;
  do {
    const page = await listVerifications({ kind, cursor, limit: 50 }, authorizeAs(moderator));
    for (const { id } of page.items.filter((item) => item.name === name).reverse()) {
      const verification = await getVerification(id, authorizeAs(moderator));
      if (verification.email === email) return verification;
    }
    cursor = page.nextCursor;
  } while (cursor);
  throw new Error(`user ${member.user.id} has no queued ${kind}`);
}

/** Approve the application, or reject it with `reason`. Returns the updated session. */
export async function decideApplication(applicant: Session, reason?: string): Promise<Session> {
  const moderator = await createModerator();
  const { id, revision } = await findQueuedVerification(moderator, applicant);
  await (reason
    ? rejectVerification(id, { revision, reason }, authorizeAs(moderator))
    : approveVerification(id, { revision }, authorizeAs(moderator)));
  return { ...applicant, user: await getMe(authorizeAs(applicant)) };
}

export async function createVerifiedCreator(overrides: Partial<ApplicationBody> = {}) {
  return decideApplication(await createPendingCreator(overrides));
}

export async function createVerifiedPartner(overrides: Partial<OnboardingBody> = {}) {
  return decideApplication(await createPendingPartner(overrides));
}
