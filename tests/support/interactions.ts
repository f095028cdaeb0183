import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function selectRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function toggleCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("checkbox", { name }));
}

/** Open the tab titled `title`, whose label starts with its badge count if it has one. */
export async function openTab(title: string) {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^(\\d+ )?${title}$`)));
}

/** Replace the text of the input named `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Choose the option with the text `optionLabel` in the `SelectField` named `label`. */
export async function selectOption(label: string, optionLabel: string) {
  const isWheel = Platform.OS === "ios";
  if (isWheel) await pressButton(new RegExp(`^${label}, `));
  const picker = await screen.findByTestId(`picker-${label}`);
  const getItems = (): { label: string; value?: string }[] => picker.props.items;
  await waitFor(() => expect(getItems().map((item) => item.label)).toContain(optionLabel));
  const position = getItems().findIndex((item) => item.label === optionLabel);
  if (isWheel) {
    await fireEvent(picker, "valueChange", getItems()[position]?.value);
    await pressButton("Done");
  } else {
    // Android's native items carry no value, only their position.
    await fireEvent(picker, "select", { nativeEvent: { position } });
  }
}
