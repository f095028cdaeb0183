import { en } from "@/locales/en";
import i18n from "@/locales/i18n";
import { ro } from "@/locales/ro";

const PLURAL_SUFFIX = /_(one|few|other)$/;

function flattenEntries(section: object, prefix = ""): [string, string][] {
  return Object.entries(section).flatMap(([key, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = ""): string[] {
  return text.match(/{{(?!count)\w+/g) ?? [];
}

const englishTexts = new Map(flattenEntries(en));
const romanianTexts = new Map(flattenEntries(ro));

it("has every English key in Romanian, with a `few` form of each plural", () => {
  const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
    key.endsWith("_other") ? [key, key.replace(PLURAL_SUFFIX, "_few")] : key,
  );
  expect([...romanianTexts.keys()].sort()).toEqual(expectedKeys.sort());
});

it("uses no Romanian placeholder that the English text does not receive", () => {
  const invalidKeys = [...englishTexts].filter(([key, englishText]) =>
    listPlaceholders(romanianTexts.get(key)).some(
      (name) => !listPlaceholders(englishText).includes(name),
    ),
  );
  expect(invalidKeys).toEqual([]);
});

it("writes Romanian with comma-below letters, not cedillas", () => {
  expect([...romanianTexts].filter(([, text]) => /[şţ]/i.test(text))).toEqual([]);
});

it("defines each error code in one feature only", () => {
  const codes = [...englishTexts.keys()].flatMap(
    (key) => /^\w+\.errors\.(.+)/.exec(key)?.[1] ?? [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

it.each([
  [1, "1 loc liber"],
  [2, "2 locuri libere"],
  [20, "20 de locuri libere"],
])("declines %d in Romanian as %j", (count, expected) => {
  expect(i18n.t("common.remainingCapacity", { count, lng: "ro" })).toBe(expected);
});

it.each([
  [10, "Scrie cel mult 10 caractere."],
  [80, "Scrie cel mult 80 de caractere."],
])("declines the length limit max=%d in Romanian as %j", (max, expected) => {
  expect(i18n.t("errors.too_long", { max, lng: "ro" })).toBe(expected);
});
