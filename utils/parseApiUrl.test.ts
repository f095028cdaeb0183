import { parseApiUrl } from "@/utils/parseApiUrl";

it("removes surrounding spaces and a trailing slash", () => {
  expect(parseApiUrl(" https://api.example.com/ ")).toBe("https://api.example.com");
});

it.each([undefined, "", "http://api.example.com", "api.example.com", "https://"])(
  "refuses %j and names the variable",
  (value) => {
    expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL must be an https:// URL");
  },
);
