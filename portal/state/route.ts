import { Store } from "./Store";

// The route is in the URL fragment, so that a reload and the browser's Back button keep working.

export const TAB_IDS = ["now", "music", "alarms", "settings"] as const;

export type TabId = (typeof TAB_IDS)[number];

interface Route {
  tabId: TabId;
  parameters: URLSearchParams;
}

function readRoute(): Route {
  const [name, query] = location.hash.slice(1).split("?");
  return {
    tabId: TAB_IDS.find((tabId) => tabId === name) ?? "now",
    parameters: new URLSearchParams(query),
  };
}

export function formatRoute(tabId: TabId, parameters?: Record<string, string>): string {
  return parameters ? `#${tabId}?${new URLSearchParams(parameters)}` : `#${tabId}`;
}

export const routeStore = new Store(readRoute());

window.addEventListener("hashchange", () => routeStore.setState(readRoute()));
