import { renderHook } from "@testing-library/react-native";

import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";

const DAY_SECONDS = 24 * 60 * 60;

async function scheduleRefetch(refreshInSeconds: number | null, dataAgeMs = 0) {
  const refetch = jest.fn();
  const query = { data: { refreshInSeconds }, dataUpdatedAt: Date.now() - dataAgeMs, refetch };
  await renderHook(() => useScheduledRefetch(query));
  return refetch;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("counts refreshInSeconds from when the data was fetched", async () => {
  const refetch = await scheduleRefetch(60, 20_000);
  jest.advanceTimersByTime(39_999);
  expect(refetch).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(refetch).toHaveBeenCalledTimes(1);
});

it.each([null, 60 * DAY_SECONDS])("waits for refreshInSeconds=%j", async (refreshInSeconds) => {
  const refetch = await scheduleRefetch(refreshInSeconds);
  jest.advanceTimersByTime(DAY_SECONDS * 1000);
  expect(refetch).not.toHaveBeenCalled();
});
