import type { ErrorResponse } from "@/api/generated/model";
import specification from "@/server/openapi.json";

/** A request function of the generated client. Its name is the route's `operationId`. */
export type Operation<TResponse = unknown> = (...parameters: never[]) => Promise<TResponse>;

/** An error to answer with. `status` defaults to 422 with a `code`, and to 500 without one. */
export type Failure = { status?: number } & Partial<ErrorResponse>;

interface RouteMatch {
  operationId: string;
  pathParams: Record<string, string>;
}

const paths: Record<string, Record<string, { operationId: string }>> = specification.paths;

const routes = Object.entries(paths)
  // A literal segment wins over a parameter, as it does in Flask.
  .sort(([first], [second]) => first.split("{").length - second.split("{").length)
  .map(([template, operations]) => ({
    pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
    operations,
  }));

/** Find the operation of `server/openapi.json` that serves `method` and `path`. */
export function matchRoute(method: string, path: string): RouteMatch {
  for (const { pattern, operations } of routes) {
    const match = pattern.exec(path);
    const operation = operations[method];
    if (match && operation) {
      return { operationId: operation.operationId, pathParams: { ...match.groups } };
    }
  }
  throw new Error(`server/openapi.json has no operation for method=${method}, path=${path}`);
}

export function buildErrorResponse(failure: Failure): {
  status: number;
  body: Partial<ErrorResponse>;
} {
  const { status = failure.code ? 422 : 500, ...fields } = failure;
  return { status, body: { message: "", params: {}, fieldErrors: [], ...fields } };
}
