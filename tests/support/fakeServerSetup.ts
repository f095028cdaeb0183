import { httpClient } from "@/api/client";
import { getUnreadCount } from "@/api/generated/activity/activity";
import { getInvitationCount } from "@/api/generated/invitations/invitations";
import { server } from "@/tests/support/fakeServer";

httpClient.defaults.adapter = server.adapter;

beforeEach(() => {
  server.reset();
  // The badges are part of most screens.
  server.setResponse(getInvitationCount, { count: 0 });
  server.setResponse(getUnreadCount, { count: 0 });
});
