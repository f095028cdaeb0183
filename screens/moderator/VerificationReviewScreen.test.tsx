import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { VerificationDetail } from "@/api/generated/model";
import {
  approveVerification,
  getVerification,
  rejectVerification,
} from "@/api/generated/verification/verification";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import {
  buildCreatorSubmission,
  buildPartnerSubmission,
  buildSocialAccount,
  buildVerification,
} from "@/dev/fakeApi/fixtures/verifications";
import { VerificationReviewScreen } from "@/screens/moderator/VerificationReviewScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderReview(overrides: Partial<VerificationDetail> = {}) {
  server.setResponse(getVerification, buildVerification(overrides));
  const result = await renderScreen(VerificationReviewScreen, {
    user: buildUser({ role: "moderator" }),
    params: { verificationId: "1" },
  });
  await screen.findByText("Details");
  return result;
}

describe("evidence", () => {
  it("shows the bio code", async () => {
    await renderReview();
    expect(screen.getByText("SERATA-7KQ4M")).toBeOnTheScreen();
  });

  it("opens the applicant's profile", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await renderReview();
    await pressButton("Open on Instagram");
    expect(openUrl).toHaveBeenCalledWith("https://www.instagram.com/ana.pop");
  });

  it.each([
    [true, "Email confirmed"],
    [false, "Email not confirmed"],
  ])("shows emailConfirmed=%s as %p", async (emailConfirmed, expectedText) => {
    await renderReview({ emailConfirmed });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("warns about a duplicate handle", async () => {
    await renderReview({ creator: buildCreatorSubmission({ hasDuplicateHandle: true }) });
    expect(screen.getByText("Another account uses @ana.pop")).toBeOnTheScreen();
  });

  it("opens a photo full screen", async () => {
    await renderReview();
    await pressButton("Open photo 1");
    expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
  });

  it("compares only the changed values with the verified ones", async () => {
    const verifiedAccount = buildSocialAccount({ followers: 9_000 });
    await renderReview({
      kind: "profile_change",
      creator: buildCreatorSubmission({ verifiedAccount }),
    });
    expect(screen.getByText(/^In use now/)).toHaveTextContent("In use now: 9,000");
  });

  it("opens a partner's website", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await renderReview({ partner: buildPartnerSubmission() });
    await userEvent.press(screen.getByText("casalumen.example.com"));
    expect(openUrl).toHaveBeenCalledWith("https://casalumen.example.com/");
  });

  it("shows why the previous submission was rejected", async () => {
    await renderReview({ revision: 2, rejectReason: "No code in the bio." });
    expect(screen.getByText("Rejected last time")).toBeOnTheScreen();
    expect(screen.getByText("No code in the bio.")).toBeOnTheScreen();
  });
});

describe("approval", () => {
  it("sends the reviewed revision and returns to the queue", async () => {
    server.setResponse(approveVerification, undefined);
    const { hasGoneBack } = await renderReview({ revision: 3 });
    await pressButton("Approve");
    expect(await screen.findByText("Application approved")).toBeOnTheScreen();
    expect(server.getRequests(approveVerification)).toMatchObject([{ body: { revision: 3 } }]);
    expect(hasGoneBack()).toBe(true);
  });

  it("shows the outcome when another moderator decided first", async () => {
    server.setFailure(approveVerification, { status: 422, code: "already_handled" });
    await renderReview();
    server.setResponse(
      getVerification,
      buildVerification({ state: "rejected", rejectReason: "No." }),
    );
    await pressButton("Approve");
    expect(await screen.findByText("Rejected")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Approve" })).not.toBeOnTheScreen();
  });

  it("sends a new revision only after the moderator acknowledges the edit", async () => {
    server.setFailure(approveVerification, { status: 422, code: "submission_changed" });
    await renderReview();
    server.setResponse(getVerification, buildVerification({ revision: 2 }));
    await pressButton("Approve");
    await pressButton("I've checked the new version");
    server.setResponse(approveVerification, undefined);
    await pressButton("Approve");
    await screen.findByText("Application approved");
    expect(server.getRequests(approveVerification)).toMatchObject([
      { body: { revision: 1 } },
      { body: { revision: 2 } },
    ]);
  });
});

describe("rejection", () => {
  it("requires a reason", async () => {
    await renderReview();
    await pressButton("Reject");
    await pressButton("Reject application");
    expect(await screen.findByText("This can't be left empty.")).toBeOnTheScreen();
    expect(server.getRequests(rejectVerification)).toEqual([]);
  });

  it("sends a suggested reason and returns to the queue", async () => {
    server.setResponse(rejectVerification, undefined);
    const { hasGoneBack } = await renderReview();
    await pressButton("Reject");
    await pressButton("No bio code");
    await pressButton("Reject application");
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(server.getRequests(rejectVerification)).toMatchObject([
      { body: { revision: 1, reason: expect.stringContaining("your code in your bio") } },
    ]);
  });

  it("keeps the typed reason when the server fails", async () => {
    server.setFailure(rejectVerification, { status: 500 });
    await renderReview();
    await pressButton("Reject");
    await fillField("Reason", "The photos are unclear.");
    await pressButton("Reject application");
    expect(await screen.findByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("The photos are unclear.")).toBeOnTheScreen();
  });
});
