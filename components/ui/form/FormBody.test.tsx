import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { useForm } from "react-hook-form";

import { Button, FormBody, StackScreen, StepperField, TextField } from "@/components/ui";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";
import { testServices } from "@/tests/support/testServices";

const onSubmit = jest.fn();
const onNoteRender = jest.fn();

function FormScreen() {
  const { control, handleSubmit } = useForm({
    defaultValues: { title: "", note: "", capacity: 1 },
  });
  return (
    <StackScreen title="Form">
      <FormBody
        control={control}
        footer={<Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />}
      >
        <TextField control={control} name="title" label="Title" isRequired />
        <Profiler id="note" onRender={onNoteRender}>
          <TextField control={control} name="note" label="Note" multiline maxLength={3} />
        </Profiler>
        <StepperField control={control} name="capacity" label="Guests" min={1} max={2} />
      </FormBody>
    </StackScreen>
  );
}

it("refuses whitespace in a required field", async () => {
  await renderScreen(FormScreen);
  await fillField("Title", "   ");

  await pressButton("Save");

  expect(await screen.findByText("This can't be left empty.")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it("announces an error with the label of its field", async () => {
  await renderScreen(FormScreen);

  await pressButton("Save");

  await waitFor(() =>
    expect(testServices.screenReader.announce).toHaveBeenCalledWith(
      "Title: This can't be left empty.",
    ),
  );
});

it("counts an emoji as one character", async () => {
  await renderScreen(FormScreen);
  await fillField("Title", "Dinner");
  await fillField("Note", "🥂🥂🥂");

  await pressButton("Save");

  expect(screen.getByText("3/3")).toBeOnTheScreen();
  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(1));
});

it("keeps text that is too long and names the limit", async () => {
  await renderScreen(FormScreen);
  await fillField("Note", "four");

  await pressButton("Save");

  expect(await screen.findByText("Use at most 3 characters.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("four");
});

it("does not render another field on a keystroke", async () => {
  await renderScreen(FormScreen);
  const title = await screen.findByLabelText("Title");
  onNoteRender.mockClear();

  await userEvent.type(title, "Dinner");

  expect(onNoteRender).not.toHaveBeenCalled();
});

it("disables the stepper's buttons at its limits", async () => {
  await renderScreen(FormScreen);
  expect(screen.getByRole("button", { name: "Decrease Guests" })).toBeDisabled();

  await pressButton("Increase Guests");

  expect(screen.getByRole("button", { name: "Increase Guests" })).toBeDisabled();
});

it("leaves an unchanged form without a question", async () => {
  const { hasGoneBack } = await renderScreen(FormScreen);

  await pressButton("Back");

  expect(hasGoneBack()).toBe(true);
});

it.each([
  ["Discard", true],
  ["Keep editing", false],
])("after %s on a changed form, the screen is closed: %s", async (answer, expected) => {
  const { hasGoneBack } = await renderScreen(FormScreen);
  await fillField("Title", "Dinner");

  await pressButton("Back");
  await pressButton(answer);

  expect(hasGoneBack()).toBe(expected);
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});
