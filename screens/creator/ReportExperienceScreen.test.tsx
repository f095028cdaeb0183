import { screen } from "@testing-library/react-native";

import { reportExperience } from "@/api/generated/reports/reports";
import { ReportExperienceScreen } from "@/screens/creator/ReportExperienceScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

beforeEach(async () => {
  server.setResponse(reportExperience, undefined);
  await renderScreen(ReportExperienceScreen, { params: { experienceId: "20" } });
});

it("sends the reason and acknowledges the report", async () => {
  await selectRadio(/Offers payment for exposure/);
  await pressButton("Send report");
  expect(await screen.findByText("Thank you")).toBeOnTheScreen();
  expect(server.getRequests(reportExperience)).toMatchObject([
    { pathParams: { experience_id: "20" }, body: { reason: "payment_offer", note: "" } },
  ]);
});

it("requires a reason", async () => {
  await pressButton("Send report");
  expect(await screen.findByText("Make a choice here.")).toBeOnTheScreen();
});

it("requires details only for the reason other", async () => {
  await selectRadio(/Something else/);
  await pressButton("Send report");
  expect(await screen.findByText("This can't be left empty.")).toBeOnTheScreen();

  await selectRadio(/False or misleading/);
  await pressButton("Send report");
  expect(await screen.findByText("Thank you")).toBeOnTheScreen();
});
