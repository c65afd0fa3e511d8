import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppRoot } from "@/AppRoot";
import { createDeviceServices } from "@/device/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
