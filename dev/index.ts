import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createApp } from "@/App";

import { loadBrowserPlatform } from "./browser/platform";
import { readRequest } from "./stand-in-request";

const standIns = readRequest(location.search);

registerRootComponent(
  createApp(async () => {
    const platform = await loadBrowserPlatform(standIns);
    // For the console, and for the tests that hold these adapters to their contracts.
    Object.assign(globalThis, { platform });
    return platform;
  }),
);
