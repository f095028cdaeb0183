import { randomUUID } from "node:crypto";

import { createPost } from "@/api/generated/community/community";
import type { ReportBody, Session, TicketBody } from "@/api/generated/model";
import { reportPost } from "@/api/generated/reports/reports";
import { createTicket } from "@/api/generated/tickets/tickets";
import { authorizeAs } from "@/tests/arrange/accounts";
import { createVerifiedCreator } from "@/tests/arrange/members";

export async function publishPost(author: Session, text: string, photoId?: string) {
  return createPost({ idempotencyKey: randomUUID(), text, photoId }, authorizeAs(author));
}

/** Send each of `reports` as a new creator. */
export async function addPostReports(postId: string, reports: ReportBody[]) {
  for (const report of reports) {
    await reportPost(postId, report, authorizeAs(await createVerifiedCreator()));
  }
}

export async function openTicket(author: Session, message: Omit<TicketBody, "idempotencyKey">) {
  return createTicket({ idempotencyKey: randomUUID(), ...message }, authorizeAs(author));
}
