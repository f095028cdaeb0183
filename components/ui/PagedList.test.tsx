import { useInfiniteQuery } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { LayoutAnimation } from "react-native";

import { ApiError } from "@/api/ApiError";
import { EmptyState, PagedList, StackScreen, Text } from "@/components/ui";
import { setAirplaneMode } from "@/tests/support/device";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const SERVER_FAILURE = new ApiError("server_failure", 500);
const fetchPage = jest.fn<Promise<ReturnType<typeof buildPage>>, []>();

function buildPage(ids: string[], nextCursor: string | null = null) {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

function ListScreen() {
  const query = useInfiniteQuery({
    queryKey: ["rows"],
    queryFn: fetchPage,
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
  return (
    <StackScreen title="List">
      <PagedList
        query={query}
        renderItem={({ id }) => <Text>{id}</Text>}
        empty={<EmptyState icon="mail" title="No rows" />}
      />
    </StackScreen>
  );
}

beforeEach(() => fetchPage.mockReset());

it("shows a skeleton until the first page arrives", async () => {
  fetchPage.mockReturnValue(new Promise(() => undefined));

  await renderScreen(ListScreen);

  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the empty state for a page without items", async () => {
  fetchPage.mockResolvedValue(buildPage([]));

  await renderScreen(ListScreen);

  expect(await screen.findByText("No rows")).toBeOnTheScreen();
});

it("loads the first page again after a failure", async () => {
  fetchPage.mockRejectedValueOnce(SERVER_FAILURE).mockResolvedValue(buildPage(["first"]));
  await renderScreen(ListScreen);

  await pressButton("Try again");

  expect(await screen.findByText("first")).toBeOnTheScreen();
});

it("keeps its rows when the next page fails, and loads that page on retry", async () => {
  fetchPage
    .mockResolvedValueOnce(buildPage(["first"], "cursor"))
    .mockRejectedValueOnce(SERVER_FAILURE)
    .mockResolvedValue(buildPage(["second"]));
  await renderScreen(ListScreen);
  await screen.findByText("Couldn't load more.");

  await pressButton("Try again");

  expect(await screen.findByText("second")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});

it("animates a row out when a refetch removes it", async () => {
  const configureNext = jest.spyOn(LayoutAnimation, "configureNext");
  fetchPage.mockResolvedValue(buildPage(["first", "second"]));
  await renderScreen(ListScreen);
  await screen.findByText("first");
  expect(configureNext).not.toHaveBeenCalled();

  fetchPage.mockResolvedValue(buildPage(["second"]));
  await setAirplaneMode(true);
  await setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText("first")).toBeNull());
  expect(configureNext).toHaveBeenCalledTimes(1);
});

it("keeps its rows under the banner while offline", async () => {
  fetchPage.mockResolvedValue(buildPage(["first"]));
  await renderScreen(ListScreen);
  await screen.findByText("first");

  await setAirplaneMode(true);

  expect(screen.getByText("Offline — showing saved data")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});
