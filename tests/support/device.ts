import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act, waitFor } from "@testing-library/react-native";
import {
  type ImagePickerResult,
  launchImageLibraryAsync,
  type MediaLibraryPermissionResponse,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { FakeDateTimePicker } from "@/tests/support/testServices";

let networkState = { isConnected: true } as NetInfoState;
let networkListener: ((state: NetInfoState) => void) | undefined;

function setPhotoPermission(granted: boolean) {
  jest
    .mocked(requestMediaLibraryPermissionsAsync)
    .mockResolvedValue({ granted } as MediaLibraryPermissionResponse);
}

/** Restore a connected phone whose library returns one photo. */
export function resetDevice() {
  networkState = { isConnected: true } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListener = listener;
    listener(networkState);
    return () => undefined;
  });
  setPhotoPermission(true);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///photo.jpg", width: 800, height: 1000 }],
  } satisfies ImagePickerResult);
}

/** Make the photo library return `count` photos. */
export function selectPhotos(count: number) {
  const assets = Array.from({ length: count }, (_, index) => ({
    uri: `file:///photo-${index}.jpg`,
    width: 800,
    height: 1000,
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

export function isDeviceConnected() {
  return networkState.isConnected;
}

/** Switch airplane mode. While it is on, no request of the app reaches a server. */
export async function setAirplaneMode(isOn: boolean) {
  networkState = { isConnected: !isOn } as NetInfoState;
  await act(() => networkListener?.(networkState));
}

export function denyPhotoPermission() {
  setPhotoPermission(false);
}

/** Confirm `value` in the date or time picker that is open. */
export async function pickDateTime(value: Date) {
  const props = FakeDateTimePicker.mock.lastCall?.[0];
  if (!props) throw new Error("pickDateTime requires an open picker");
  await act(() => props.onConfirm(value));
}

/** Wait until the cache that survives a cold start contains `text`. Its writes are throttled. */
export async function waitUntilCached(text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem("queryCache")).toContain(text));
}
