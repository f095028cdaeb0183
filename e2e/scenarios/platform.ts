import { MAIN_STATE, scenario } from "@/e2e/support/scenario";

scenario("first start", MAIN_STATE, async ({ app }) => {
  await app.open();
});
