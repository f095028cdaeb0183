import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import {
  buildErrorResponse,
  type Failure,
  matchRoute,
  type Operation,
} from "@/dev/fakeApi/operations";

interface FakeRequest<TBody = Record<string, unknown>> {
  pathParams: Record<string, string>;
  query: Record<string, unknown>;
  body: TBody;
  token: string | undefined;
}

type Handler<TResponse, TBody> = (request: FakeRequest<TBody>) => TResponse | Promise<TResponse>;

/** Throw this from a handler to answer with an error. */
export class FakeApiFailure extends Error {
  constructor(readonly failure: Failure) {
    super(`Fake failure with code=${failure.code}`);
  }
}

/** An in-memory API behind an axios adapter. It holds records and responses, not rules. */
export class FakeApiServer {
  /** While false, requests get no response. */
  isReachable = true;
  /** The delay of every response. */
  delayMs = 0;

  private readonly handlers = new Map<string, Handler<unknown, never>>();
  private readonly holds = new Map<string, Promise<void>>();
  private requests: (FakeRequest & { operationId: string })[] = [];

  /** Answer `operation` with `response`, or with what a handler returns for each request. */
  setResponse<TResponse, TBody = Record<string, unknown>>(
    operation: Operation<TResponse>,
    response: NoInfer<TResponse> | Handler<NoInfer<TResponse>, TBody>,
  ): void {
    const handler = typeof response === "function" ? response : () => response;
    this.handlers.set(operation.name, handler as Handler<unknown, never>);
  }

  /** Answer `operation` with an error, such as `{ status: 409, code: "experience_full" }`. */
  setFailure(operation: Operation, failure: Failure = {}): void {
    this.setResponse(operation, () => Promise.reject(new FakeApiFailure(failure)));
  }

  /** Withhold the responses to `operation` until the returned function is called. */
  holdResponse(operation: Operation): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.holds.set(operation.name, promise);
    return resolve;
  }

  getRequests(operation: Operation): FakeRequest[] {
    return this.requests.filter(({ operationId }) => operationId === operation.name);
  }

  reset(): void {
    this.isReachable = true;
    this.delayMs = 0;
    this.handlers.clear();
    this.holds.clear();
    this.requests = [];
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const { operationId, pathParams } = matchRoute(config.method ?? "get", config.url ?? "");
    const request = {
      pathParams,
      query: config.params ?? {},
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace("Bearer ", ""),
    };
    this.requests.push({ ...request, operationId });
    await this.holds.get(operationId);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));

    const response = { config, headers: {}, statusText: "" };
    try {
      return { ...response, status: 200, data: await this.runHandler(operationId, request) };
    } catch (error) {
      if (!(error instanceof FakeApiFailure)) throw error;
      const { status, body: data } = buildErrorResponse(error.failure);
      throw new AxiosError(error.message, undefined, config, null, { ...response, status, data });
    }
  };

  private async runHandler(operationId: string, request: FakeRequest): Promise<unknown> {
    const handler = this.handlers.get(operationId);
    if (!handler) {
      console.warn(`FakeApiServer has no response for operation=${operationId}`);
      throw new FakeApiFailure({ status: 501 });
    }
    // Serializing gives the app its own copy, so a handler can go on changing its records.
    return JSON.parse(JSON.stringify((await handler(request as FakeRequest<never>)) ?? null));
  }
}
