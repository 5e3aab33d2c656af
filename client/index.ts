import { registerRootComponent } from "expo";

import { createApp } from "./App";
import { loadPhonePlatform } from "./lib/phone/platform";

registerRootComponent(createApp(loadPhonePlatform));
