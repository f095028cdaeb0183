import { httpClient } from "@/api/client";
import { server } from "@/tests/support/fakeServer";

httpClient.defaults.adapter = server.adapter;

beforeEach(() => server.reset());
