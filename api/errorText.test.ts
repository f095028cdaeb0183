import { getCodeText } from "@/api/errorText";
import { ErrorCode } from "@/api/generated/model";
import { en } from "@/locales/en";
import { ro } from "@/locales/ro";

it.each([
  ["en", en.errors],
  ["ro", ro.errors],
])("has %s text for every ErrorCode", (_language, texts) => {
  const hasText = (code: string) => code in texts || `${code}_other` in texts;
  expect(Object.values(ErrorCode).filter((code) => !hasText(code))).toEqual([]);
});

it("falls back to a general text for a code that only a newer server sends", () => {
  expect(getCodeText({ code: "added_later", params: {} })).toBe(en.errors.server_failure);
});
