import { expect, type Page, type Request, type Route } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import type { Session } from "@/api/generated/model";
import {
  buildErrorResponse,
  type Failure,
  matchRoute,
  type Operation,
} from "@/dev/fakeApi/operations";
import { collectConsoleErrors } from "@/e2e/support/checks";
import { en } from "@/locales/en";
import { ro } from "@/locales/ro";
import type { RootStackParamList } from "@/navigation/types";

export type RouteName = keyof RootStackParamList;

declare const navigationRef: { isReady(): boolean; navigate(name: string, params?: object): void };

const API_URL = process.env.TEST_API_URL ?? "";
const IMAGE_FADE_MS = 250;
const POLL_INTERVAL_MS = 50;

/** Drives the web build of the app for one scenario. */
export class AppDriver {
  /** Translate a key into the language of the current variant. */
  readonly t: TFunction;
  readonly consoleErrors: string[];
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    locale: string | undefined,
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources: { en: { translation: en }, ro: { translation: ro } },
      lng: locale,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
    this.consoleErrors = collectConsoleErrors(page);
    page.on("request", (request) => this.pendingRequests.add(request));
    page.on("requestfinished", (request) => this.pendingRequests.delete(request));
    page.on("requestfailed", (request) => this.pendingRequests.delete(request));
  }

  /** Start the app, signed in as `session` if it is given. */
  async open(session?: Session) {
    if (session) {
      await this.page.addInitScript(
        (json) => localStorage.setItem("session", json),
        JSON.stringify({ ...session, receivedAt: Date.now() }),
      );
    }
    await this.page.goto(`${process.env.TEST_APP_URL}/?apiUrl=${API_URL}`);
    await this.page.waitForFunction(() => navigationRef.isReady());
  }

  /** Open a route of the mounted navigator without tapping through to it. */
  async openRoute(name: RouteName, params?: object) {
    await this.page.evaluate((route) => navigationRef.navigate(route.name, route.params), {
      name,
      params,
    });
  }

  /** Tap the topmost visible control whose accessible name contains `name`. */
  async pressControl(name: string | RegExp) {
    const roles = ["button", "tab", "link", "checkbox", "radio", "switch"] as const;
    const control = roles
      .map((role) => this.page.getByRole(role, { name }))
      .reduce((union, locator) => union.or(locator));
    await control.last().click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole("textbox", { name: label }).last().fill(text);
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Tap the control named `name`, and pick the image at `path` in the dialog that it opens. */
  async pickPhoto(name: string, path = "assets/welcome.jpg") {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressControl(name);
    await (await fileChooser).setFiles(path);
  }

  /** Replace the API's answer to `operation`. */
  async setResponse<TResponse>(operation: Operation<TResponse>, json: NoInfer<TResponse>) {
    await this.interceptOperation(operation, (route) => route.fulfill({ json }));
  }

  async setFailure(operation: Operation, failure: Failure = {}) {
    const { status, body: json } = buildErrorResponse(failure);
    await this.interceptOperation(operation, (route) => route.fulfill({ status, json }));
  }

  /** Never answer `operation`, so that its screen stays in the loading state. */
  async holdResponse(operation: Operation) {
    await this.interceptOperation(operation, (route) =>
      this.pendingRequests.delete(route.request()),
    );
  }

  async goOffline() {
    await this.waitUntilSettled();
    await this.page.context().setOffline(true);
  }

  /** Wait until no request is pending and images have faded in. */
  async waitUntilSettled() {
    do {
      await expect
        .poll(() => [...this.pendingRequests].map((request) => request.url()), {
          intervals: [POLL_INTERVAL_MS],
        })
        .toEqual([]);
      await this.page.waitForTimeout(IMAGE_FADE_MS);
    } while (this.pendingRequests.size > 0);
  }

  private async interceptOperation(operation: Operation, handle: (route: Route) => unknown) {
    await this.page.route(`${API_URL}/**`, (route) => {
      const request = route.request();
      if (request.resourceType() === "image") return route.fallback();
      const { operationId } = matchRoute(
        request.method().toLowerCase(),
        new URL(request.url()).pathname,
      );
      return operationId === operation.name ? handle(route) : route.fallback();
    });
  }
}
