import { httpClient } from "@/api/client";
import { getUnreadCount } from "@/api/generated/activity/activity";
import { server } from "@/tests/support/fakeServer";

httpClient.defaults.adapter = server.adapter;

beforeEach(() => {
  server.reset();
  // The badges are part of most screens.
  server.respond(getUnreadCount, { count: 0 });
});
