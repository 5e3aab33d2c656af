import { createContext, useContext } from "react";

import type { Player } from "@/lib/player";
import type { Platform } from "@shared/platform";
import type { Studio } from "@shared/studio";

/** What lives as long as the app does. */
export interface Services {
  platform: Platform;
  studio: Studio;
  player: Player;
}

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("This component must be inside a ServicesContext.");
  return services;
}

export function usePlatform(): Platform {
  return useServices().platform;
}

export function useStudio(): Studio {
  return useServices().studio;
}

export function usePlayer(): Player {
  return useServices().player;
}
