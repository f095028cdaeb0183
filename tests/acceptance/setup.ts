import { httpClient } from "@/api/client";
import { resetServer } from "@/tests/arrange/control";
import { testServices } from "@/tests/support/testServices";

httpClient.defaults.baseURL = testServices.apiUrl;

beforeEach(resetServer);
