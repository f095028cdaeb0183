import { fireEvent, screen } from "@testing-library/react-native";

import { Avatar } from "@/components/ui";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { renderScreen } from "@/tests/support/renderScreen";

it("shows the initial when the image fails to load", async () => {
  await renderScreen(() => <Avatar image={buildImage()} name="Ioana" />);
  const images = screen.container.queryAll(({ props }) => Boolean(props.recyclingKey));

  for (const image of images) {
    await fireEvent(image, "error", { nativeEvent: { error: "offline" } });
  }

  expect(screen.getByText("I", { includeHiddenElements: true })).toBeOnTheScreen();
});
