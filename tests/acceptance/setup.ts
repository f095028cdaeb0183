import { notifyManager } from "@tanstack/react-query";
import { act } from "react";

import { httpClient } from "@/api/client";
import { resetServer } from "@/tests/arrange/control";
import { testServices } from "@/tests/support/testServices";

httpClient.defaults.baseURL = testServices.apiUrl;

// A response can arrive while a test awaits its own HTTP request, where React expects an `act`.
// Testing Library turns that expectation off while it waits.
notifyManager.setNotifyFunction((notify) =>
  Reflect.get(globalThis, "IS_REACT_ACT_ENVIRONMENT") ? act(notify) : notify(),
);

beforeEach(resetServer);
