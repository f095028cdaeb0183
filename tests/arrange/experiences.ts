import { randomUUID } from "node:crypto";

import { addDays } from "date-fns";

import type { NewExperienceBody, Session } from "@/api/generated/model";
import { createExperience } from "@/api/generated/partner-experiences/partner-experiences";
import { authorizeAs } from "@/tests/arrange/accounts";
import { toDateKey } from "@/utils/dateFormatters";

/** Save a draft of a dinner in București, three days from now, at 19:30–22:00. */
export async function createDraft(partner: Session, overrides: Partial<NewExperienceBody> = {}) {
  const body: NewExperienceBody = {
    idempotencyKey: randomUUID(),
    title: "Winter tasting menu",
    type: "dining",
    description: "Seven courses at the chef's table, built around winter produce.",
    city: "bucuresti",
    date: toDateKey(addDays(new Date(), 3)),
    startTime: "19:30",
    endTime: "22:00",
    capacity: 2,
    brief: {
      included: "Seven courses with wine pairing",
      rules: "Smart dress. No flash at the table.",
      companionAllowed: false,
      storiesRequired: 3,
      reviewRequired: true,
      hashtags: "#CasaLumen",
      arrivalWindowMin: 15,
    },
    ...overrides,
  };
  return createExperience(body, authorizeAs(partner));
}

/** Publish the dinner of `createDraft`. The job `send_due_invitations` then invites creators. */
export async function publishExperience(
  partner: Session,
  overrides: Partial<NewExperienceBody> = {},
) {
  return createDraft(partner, { ...overrides, publish: true });
}
