import "@expo/metro-runtime";
import "./browser/screens.css";
import { registerRootComponent } from "expo";
import { Workbench } from "./browser/Workbench";

registerRootComponent(Workbench);
