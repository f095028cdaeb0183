import { act, renderHook } from "@testing-library/react-native";

import { useNonEmptyGroup } from "@/hooks/useNonEmptyGroup";

function renderGroups(initialProps: { posts?: number; appeals?: number }) {
  return renderHook(
    (counts: typeof initialProps) => useNonEmptyGroup(["posts", "appeals"], counts),
    { initialProps },
  );
}

it.each([
  [{}, "posts"],
  [{ posts: 0, appeals: 0 }, "posts"],
  [{ posts: 1, appeals: 2 }, "posts"],
  [{ posts: 0, appeals: 2 }, "appeals"],
])("selects for the counts %j the group %s", async (counts, expectedGroup) => {
  const { result } = await renderGroups(counts);
  expect(result.current[0]).toBe(expectedGroup);
});

it("stays on a group with items when an earlier group gains one", async () => {
  const { result, rerender } = await renderGroups({ posts: 0, appeals: 2 });
  await rerender({ posts: 1, appeals: 2 });
  expect(result.current[0]).toBe("appeals");
});

it("stays on an empty group that the user selected", async () => {
  const { result } = await renderGroups({ posts: 0, appeals: 2 });
  await act(() => result.current[1]("posts"));
  expect(result.current[0]).toBe("posts");
});
