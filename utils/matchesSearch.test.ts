import { matchesSearch } from "@/utils/matchesSearch";

const TEXT = "Lista de așteptare din Timișoara: I've 30%";

it.each(["", "Timişoara", "Timișoara", "timisoara", " ASTEPTARE  lista? ", "I’ve", "30%"])(
  "matches %j",
  (search) => {
    expect(matchesSearch(TEXT, search)).toBe(true);
  },
);

it.each(["lista Cluj", "_", ".*"])("does not match %j", (search) => {
  expect(matchesSearch(TEXT, search)).toBe(false);
});
