import "@/utils/intlPolyfills";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createDevServices } from "@/dev/devServices";
import { navigationRef } from "@/navigation/navigationRef";

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));

// The browser scenarios open routes through this reference.
Object.assign(globalThis, { navigationRef });
