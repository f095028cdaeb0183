import { screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { logIn, useLogIn } from "@/api/generated/auth/auth";
import { listCities, useListCities } from "@/api/generated/cities/cities";
import { Button, Text } from "@/components/ui";
import { CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const SAVE_FAILED = "Couldn't save — try again";
const VALIDATION_FAILED = /Some details are missing or incorrect/;

function FormScreen() {
  const form = useForm({ defaultValues: { email: "ana@example.com", password: "secret" } });
  const cities = useListCities();
  const write = useLogIn({ mutation: { onError: useServerFieldErrors(form) } });
  return (
    <>
      <Text>{cities.data?.items.length} cities</Text>
      <Text>{form.formState.errors.email?.message}</Text>
      <Button label="Save" onPress={() => write.mutate({ data: form.getValues() })} />
    </>
  );
}

beforeEach(async () => {
  server.setResponse(listCities, { items: [] });
  await renderScreen(FormScreen);
  await screen.findByText("0 cities");
});

it("refetches the queries on screen after a successful write", async () => {
  server.setResponse(logIn, { token: "token", user: buildUser() });
  server.setResponse(listCities, { items: CITIES });
  await pressButton("Save");
  expect(await screen.findByText("2 cities")).toBeOnTheScreen();
});

it("refetches the queries on screen after a refusal that names no field", async () => {
  server.setFailure(logIn, { status: 409, code: "experience_full" });
  server.setResponse(listCities, { items: CITIES });
  await pressButton("Save");
  expect(await screen.findByText("2 cities")).toBeOnTheScreen();
});

it("shows the save toast when the server answers 500", async () => {
  server.setFailure(logIn, { status: 500 });
  await pressButton("Save");
  expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
});

it("shows the save toast when the server is unreachable", async () => {
  server.isReachable = false;
  await pressButton("Save");
  expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
});

it("shows the text of a refusal's code", async () => {
  server.setFailure(logIn, { status: 403, code: "forbidden" });
  await pressButton("Save");
  expect(await screen.findByText("Your account can't do this.")).toBeOnTheScreen();
});

it("refuses a write offline without sending it", async () => {
  await setAirplaneMode(true);
  await pressButton("Save");
  expect(await screen.findByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  expect(server.getRequests(logIn)).toEqual([]);
});

it("shows a field error beside its field instead of a toast", async () => {
  server.setFailure(logIn, {
    code: "validation_failed",
    fieldErrors: [{ field: "email", code: "too_long", params: { max: 254 } }],
  });
  await pressButton("Save");
  expect(await screen.findByText(/254/)).toBeOnTheScreen();
  expect(screen.queryByText(VALIDATION_FAILED)).not.toBeOnTheScreen();
});

it("shows a toast when a field error has no field in the form", async () => {
  server.setFailure(logIn, {
    code: "validation_failed",
    fieldErrors: [{ field: "language", code: "invalid", params: {} }],
  });
  await pressButton("Save");
  expect(await screen.findByText(VALIDATION_FAILED)).toBeOnTheScreen();
});
