import "@/utils/intlPolyfills";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createProductionServices } from "@/services/productionServices";

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
