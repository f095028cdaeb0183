import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton } from "@/tests/support/interactions";
import { renderApp } from "@/tests/support/renderApp";

describe.each(["Apply as a creator", "Sign in"])("signed out, after %j", (entryLabel) => {
  beforeEach(async () => {
    await renderApp();
    await pressButton(entryLabel);
  });

  it("opens the guidelines", async () => {
    await pressButton("Community guidelines");

    expect(await screen.findByText("Access is earned")).toBeOnTheScreen();
  });

  it("opens the privacy policy in the app's language", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);

    await pressButton("Privacy policy");

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/privacy\?lang=en$/));
  });
});
