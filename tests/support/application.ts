import { fillField, selectOption, toggleCheckbox } from "@/tests/support/interactions";

/** Complete the required fields of the creator's application, as people type them. */
export async function fillApplication() {
  await fillField("Display name", "Ioana M.");
  await selectOption("Home city", "București");
  await fillField("Handle or profile link", " @Ana.Pop ");
  await fillField("Followers", "12,5k");
  for (const name of ["Dining", "I'm 18 or older", "I accept the community guidelines"]) {
    await toggleCheckbox(name);
  }
}
