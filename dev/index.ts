import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Workbench } from "./browser/Workbench";

registerRootComponent(Workbench);
