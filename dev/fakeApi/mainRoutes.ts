import { deleteAccount, getMe } from "@/api/generated/account/account";
import { logIn, registerAccount } from "@/api/generated/auth/auth";
import { recordCheckIn } from "@/api/generated/briefs/briefs";
import { submitDeliverable } from "@/api/generated/deliverables/deliverables";
import { getExperienceDetail, getFeed } from "@/api/generated/discovery/discovery";
import type {
  AttendeeReceipt,
  ExperienceDetail,
  GetFeedParams,
  LoginBody,
  RegistrationBody,
  Session,
} from "@/api/generated/model";
import { requestAccess } from "@/api/generated/requests/requests";
import { FakeApiFailure, type FakeApiServer } from "@/dev/fakeApi/FakeApiServer";
import { CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildFeedCard, buildOwnRequest } from "@/dev/fakeApi/fixtures/discovery";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { toDateKey } from "@/utils/dateFormatters";

export interface FakeRecords {
  accounts: (Session & { password: string })[];
  experiences: ExperienceDetail[];
  attendees: AttendeeReceipt[];
}

function findRecord<TRecord extends { id: string }>(records: TRecord[], id?: string): TRecord {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new FakeApiFailure({ status: 404, code: "not_found" });
  return record;
}

function serveAccountRoutes(server: FakeApiServer, { accounts }: FakeRecords): void {
  function authenticateToken(token?: string): Session {
    const account = accounts.find((candidate) => candidate.token === token);
    if (!account || account.user.status === "deleted") {
      throw new FakeApiFailure({ status: 401, code: "unauthenticated" });
    }
    return account;
  }

  server.setResponse<Session, RegistrationBody>(registerAccount, ({ body }) => {
    const id = String(accounts.length + 1);
    const { email, role, password } = body;
    const user = buildUser({ id, email, role, status: "pending", creator: null, partner: null });
    accounts.push({ token: `token-${id}`, user, password });
    return { token: `token-${id}`, user };
  });
  server.setResponse<Session, LoginBody>(logIn, ({ body }) => {
    const account = accounts.find(({ user }) => user.email === body.email);
    if (account?.password !== body.password) {
      throw new FakeApiFailure({ code: "invalid_credentials" });
    }
    if (account.user.status === "deleted") throw new FakeApiFailure({ code: "account_deleted" });
    return { token: account.token, user: account.user };
  });
  server.setResponse(getMe, ({ token }) => authenticateToken(token).user);
  server.setResponse(deleteAccount, ({ token }) => {
    authenticateToken(token).user.status = "deleted";
  });
}

function matchesFilter(experience: ExperienceDetail, filter: GetFeedParams): boolean {
  const date = toDateKey(new Date(experience.startAt), experience.timeZone);
  const city = CITIES.find(({ name }) => name === experience.cityName)?.slug;
  return (
    (!filter.city || city === filter.city) &&
    (!filter.type || experience.type === filter.type) &&
    (!filter.from || date >= filter.from) &&
    (!filter.to || date <= filter.to)
  );
}

function serveExperienceRoutes(server: FakeApiServer, { experiences }: FakeRecords): void {
  server.setResponse(getFeed, ({ query }) => ({
    items: experiences
      .filter((experience) => matchesFilter(experience, query))
      .map((experience) =>
        buildFeedCard({ ...experience, requestState: experience.request?.state ?? null }),
      ),
    nextCursor: null,
  }));
  server.setResponse(getExperienceDetail, ({ pathParams }) =>
    findRecord(experiences, pathParams.experience_id),
  );
  server.setResponse(requestAccess, ({ pathParams }) => {
    const experience = findRecord(experiences, pathParams.experience_id);
    experience.request ??= buildOwnRequest({ id: experience.id });
    experience.canRequest = false;
    return { ...experience.request, experienceId: experience.id };
  });
}

function serveAttendeeRoutes(server: FakeApiServer, { attendees }: FakeRecords): void {
  server.setResponse(recordCheckIn, ({ pathParams }) => {
    const attendee = findRecord(attendees, pathParams.request_id);
    attendee.checkInAt ??= new Date().toISOString();
    return attendee;
  });
  server.setResponse(submitDeliverable, ({ pathParams }) => {
    const attendee = findRecord(attendees, pathParams.request_id);
    attendee.deliverableState = "submitted";
    return attendee;
  });
}

/** Have `server` answer the product's main routes by reading and changing `records`. */
export function serveMainRoutes(server: FakeApiServer, records: FakeRecords): void {
  serveAccountRoutes(server, records);
  serveExperienceRoutes(server, records);
  serveAttendeeRoutes(server, records);
}
