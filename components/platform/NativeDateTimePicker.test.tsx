import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDateTimePicker } from "@/components/platform/NativeDateTimePicker";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickedDate = new Date("2027-06-11T16:30:00Z");
const changeEvent = { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 60 } };
const onConfirm = jest.fn();
const onDismiss = jest.fn();

const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

const androidDriver = {
  getNativeProps: getDialog,
  pickDate: () => act(() => getDialog()?.onValueChange?.(changeEvent, pickedDate)),
  cancelPicker: () => act(() => getDialog()?.onDismiss?.()),
};

const iosDriver = {
  getNativeProps: () => screen.getByTestId("date-time-picker").props,
  async pickDate() {
    await fireEvent(screen.getByTestId("date-time-picker"), "valueChange", changeEvent, pickedDate);
    await pressButton("Done");
  },
  cancelPicker: () => pressButton("Cancel"),
};

const driver = Platform.OS === "android" ? androidDriver : iosDriver;

beforeEach(async () => {
  await renderScreen(() => (
    <NativeDateTimePicker
      mode="time"
      value={new Date(0)}
      timeZone="Europe/London"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  ));
});

it("opens in the given mode and time zone", () => {
  expect(driver.getNativeProps()).toMatchObject({ mode: "time", timeZoneName: "Europe/London" });
});

it("confirms the picked value", async () => {
  await driver.pickDate();
  expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
});

it("dismisses without a value", async () => {
  await driver.cancelPicker();
  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
