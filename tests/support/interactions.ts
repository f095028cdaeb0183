import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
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
  const value = await waitFor(() => {
    const items: { label: string; value: string }[] = picker.props.items;
    const option = items.find((item) => item.label === optionLabel);
    if (!option) throw new Error(`picker ${label} has no option ${optionLabel}`);
    return option.value;
  });
  await fireEvent(picker, "valueChange", value);
  if (isWheel) await pressButton("Done");
}
