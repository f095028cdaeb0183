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
  const findOption = () => {
    const picker = screen.getByTestId(`picker-${label}`);
    const items: { label: string; value: string }[] = picker.props.items;
    const index = items.findIndex((item) => item.label === optionLabel);
    if (index === -1) throw new Error(`picker ${label} has no option ${optionLabel}`);
    return { picker, index, value: items[index]?.value };
  };
  const { picker, index, value } = await waitFor(findOption);
  await fireEvent(picker, isWheel ? "change" : "select", {
    nativeEvent: { newValue: value, newIndex: index, position: index },
  });
  if (isWheel) await pressButton("Done");
}
