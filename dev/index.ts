import "@/utils/intlPolyfills";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createDevServices } from "@/dev/devServices";
import { navigationRef } from "@/navigation/navigationRef";

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));

// The browser scenarios and the debugger open routes and script notifications through these.
Object.assign(globalThis, { navigationRef, pushGateway: services.pushGateway });
