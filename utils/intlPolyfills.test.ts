import { tzOffset } from "@date-fns/tz";

import i18n from "@/locales/i18n";

// Node has a complete Intl, so the test removes what Hermes lacks or implements in part.
beforeAll(() => {
  for (const name of ["PluralRules", "Locale", "DateTimeFormat", "NumberFormat"]) {
    Reflect.deleteProperty(Intl, name);
  }
  jest.requireActual("@/utils/intlPolyfills");
});

it.each([
  [1, "one"],
  [2, "few"],
  [20, "other"],
])("gives %i the Romanian plural category %s", (count, category) => {
  expect(new Intl.PluralRules("ro").select(count)).toBe(category);
});

it("lets i18next choose a Romanian plural", () => {
  expect(i18n.t("common.remainingCapacity", { lng: "ro", count: 20 })).toContain("20 de locuri");
});

it.each([
  ["Europe/Bucharest", "2027-03-28T00:59:00Z", 120],
  ["Europe/Bucharest", "2027-03-28T01:00:00Z", 180],
  ["America/New_York", "2027-01-15T12:00:00Z", -300],
])("gives %s at %s an offset of %i minutes", (timeZone, instant, offset) => {
  expect(tzOffset(timeZone, new Date(instant))).toBe(offset);
});
