import { deleteAccount } from "@/api/generated/account/account";
import { logIn, registerAccount } from "@/api/generated/auth/auth";
import { recordCheckIn } from "@/api/generated/briefs/briefs";
import { submitDeliverable } from "@/api/generated/deliverables/deliverables";
import { getExperienceDetail, getFeed } from "@/api/generated/discovery/discovery";
import type { GetFeedParams } from "@/api/generated/model";
import { requestAccess } from "@/api/generated/requests/requests";
import { saveSession } from "@/api/sessionStore";
import { buildExperienceDetail } from "@/dev/fakeApi/fixtures/discovery";
import { serveMainRoutes } from "@/dev/fakeApi/mainRoutes";
import { server } from "@/tests/support/fakeServer";

const credentials = { email: "ana@example.com", password: "correct horse" };

beforeEach(() =>
  serveMainRoutes(server, {
    accounts: [],
    experiences: [
      buildExperienceDetail({ id: "1" }),
      buildExperienceDetail({
        id: "2",
        type: "spa",
        cityName: "Cluj-Napoca",
        startAt: "2027-01-20T10:00:00Z",
      }),
    ],
    attendees: [
      {
        id: "7",
        attendance: null,
        checkInAt: null,
        checkInResult: null,
        deliverableState: "due",
        notice: null,
      },
    ],
  }),
);

it("signs in an account that has registered", async () => {
  const session = await registerAccount({ ...credentials, role: "creator" });
  expect(await logIn(credentials)).toEqual(session);
});

it("reports a deleted account at sign-in", async () => {
  await saveSession(await registerAccount({ ...credentials, role: "creator" }));
  await deleteAccount();
  await expect(logIn(credentials)).rejects.toMatchObject({ code: "account_deleted" });
});

it.each<[GetFeedParams, string]>([
  [{ city: "cluj-napoca" }, "2"],
  [{ type: "dining" }, "1"],
  [{ from: "2027-01-16" }, "2"],
  [{ to: "2027-01-15" }, "1"],
])("filters the feed by %j", async (filter, id) => {
  expect((await getFeed(filter)).items).toMatchObject([{ id }]);
});

it("stores a request on its experience", async () => {
  await requestAccess("1");
  expect((await getExperienceDetail("1")).request).toMatchObject({ state: "requested" });
});

it("stores a check-in and a submission on their request", async () => {
  const { checkInAt } = await recordCheckIn("7");
  expect(checkInAt).not.toBeNull();
  expect(await submitDeliverable("7", {})).toMatchObject({
    checkInAt,
    deliverableState: "submitted",
  });
});

it("can be set to return 409", async () => {
  server.setFailure(requestAccess, { status: 409, code: "experience_full" });
  await expect(requestAccess("1")).rejects.toMatchObject({ status: 409, code: "experience_full" });
});

it("can be set to delay its responses", async () => {
  jest.useFakeTimers();
  server.delayMs = 5000;
  const onResponse = jest.fn();
  void getFeed().then(onResponse);

  await jest.advanceTimersByTimeAsync(4999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
  jest.useRealTimers();
});
