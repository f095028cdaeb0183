import { screen } from "@testing-library/react-native";

import { ImageViewer } from "@/components/ui";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it("opens at initialIndex and pages up to the last image", async () => {
  const images = ["first", "second", "third"].map((id) => buildImage(id));
  await renderScreen(() => <ImageViewer images={images} initialIndex={1} onClose={jest.fn()} />);
  expect(screen.getByText("2 of 3")).toBeOnTheScreen();

  await pressButton("Next photo");

  expect(screen.getByText("3 of 3")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next photo" })).toBeDisabled();
});
