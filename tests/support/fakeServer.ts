import { FakeApiServer } from "@/dev/fakeApi/FakeApiServer";

/** The API of the screen tests. It is reset before each test. */
export const server = new FakeApiServer();
