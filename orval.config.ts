import { defineConfig } from "orval";

export default defineConfig({
  serata: {
    input: "server/openapi.json",
    output: {
      mode: "tags-split",
      target: "api/generated/endpoints.ts",
      schemas: "api/generated/model",
      client: "react-query",
      httpClient: "axios",
      clean: true,
      override: {
        mutator: { path: "api/client.ts", name: "sendRequest" },
        query: {
          useInfinite: true,
          useInfiniteQueryParam: "cursor",
          queryOptions: { path: "api/useScreenQueryOptions.ts", name: "useScreenQueryOptions" },
        },
      },
    },
  },
});
