import specification from "@/server/openapi.json";

export interface RouteMatch {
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
