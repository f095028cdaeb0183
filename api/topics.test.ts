import { isQueryAffected } from "@/api/topics";

it.each([
  ["account", ["/cities"], true],
  ["activity", ["infinite", "/activity"], true],
  ["activity", ["infinite", "/feed"], false],
  ["invitations", ["infinite", "/feed", { city: "iasi" }], true],
  ["invitations", ["/me"], false],
  ["experiences", ["/partner/dashboard"], true],
  ["experiences", ["infinite", "/community/posts"], false],
  ["tickets", ["/tickets/4"], true],
  ["moderation", ["/moderation/counts"], true],
] as const)("topic %s affects %j: %s", (topic, queryKey, expected) => {
  expect(isQueryAffected(queryKey, [topic])).toBe(expected);
});
