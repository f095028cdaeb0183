import { screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";

import { uploadImage } from "@/api/generated/uploads/uploads";
import { Button, Text } from "@/components/ui";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { usePhotoUpload } from "@/hooks/usePhotoUpload";
import { denyPhotoPermission, selectPhotos } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

function UploadProbe() {
  const upload = usePhotoUpload(2);
  const [imageIds, setImageIds] = useState<string[]>([]);
  const [isSettled, setIsSettled] = useState(false);
  const addImage = ({ id }: { id: string }) => setImageIds((ids) => [...ids, id]);
  return (
    <>
      <Text>{imageIds.join(" ")}</Text>
      {isSettled && <Text>settled</Text>}
      {upload.isPermissionDenied && <Text>denied</Text>}
      <Button
        label="Pick"
        onPress={() => upload.pickAndUpload(addImage).then(() => setIsSettled(true))}
      />
      {upload.hasFailed && <Button label="Retry" onPress={() => upload.retryUpload(addImage)} />}
    </>
  );
}

beforeEach(async () => {
  server.setResponse(uploadImage, buildImage("uploaded"));
  await renderScreen(UploadProbe);
});

it("resizes the picked photo and uploads it", async () => {
  const manipulate = jest.spyOn(ImageManipulator, "manipulate");
  await pressButton("Pick");
  expect(await screen.findByText("uploaded")).toBeOnTheScreen();
  expect(manipulate).toHaveBeenCalledWith("file:///photo.jpg", { maxWidth: 2048, maxHeight: 2048 });
});

it("retries a failed upload without opening the library again", async () => {
  server.setFailure(uploadImage);
  await pressButton("Pick");
  await screen.findByText("Couldn't save — try again");

  server.setResponse(uploadImage, buildImage("uploaded"));
  await pressButton("Retry");

  expect(await screen.findByText("uploaded")).toBeOnTheScreen();
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

it("uploads no more than maxCount of the picked photos", async () => {
  selectPhotos(3);
  await pressButton("Pick");
  await screen.findByText("settled");
  expect(screen.getByText("uploaded uploaded")).toBeOnTheScreen();
});

it("uploads the photos after a failed one on a retry", async () => {
  selectPhotos(2);
  server.setFailure(uploadImage);
  await pressButton("Pick");
  await screen.findByText("settled");

  server.setResponse(uploadImage, buildImage("uploaded"));
  await pressButton("Retry");

  expect(await screen.findByText("uploaded uploaded")).toBeOnTheScreen();
});

it("uploads nothing when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  await pressButton("Pick");
  await screen.findByText("settled");
  expect(server.getRequests(uploadImage)).toEqual([]);
});

it("explains a photo that the library cannot open", async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error("Cannot load the asset"));
  await pressButton("Pick");
  expect(await screen.findByText(/^Couldn't open this photo/)).toBeOnTheScreen();
});

it("reports a denied permission without opening the library", async () => {
  denyPhotoPermission();
  await pressButton("Pick");
  expect(await screen.findByText("denied")).toBeOnTheScreen();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
