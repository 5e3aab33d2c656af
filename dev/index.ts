import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createApp } from "@/App";

import { loadBrowserPlatform } from "./browser/platform";
import { readRequest } from "./stand-in-request";

const standIns = readRequest(location.search);

registerRootComponent(createApp(() => loadBrowserPlatform(standIns)));
