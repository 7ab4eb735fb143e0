import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { phoneServices } from "@/device/phone";
import { Root } from "@/Root";

const services = phoneServices();

preventAutoHideAsync();
registerRootComponent(() => createElement(Root, { services }));
