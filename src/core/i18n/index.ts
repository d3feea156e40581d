import { createInstance } from "i18next";

import alarm from "./locales/en/alarm.json";
import announcement from "./locales/en/announcement.json";
import backup from "./locales/en/backup.json";
import clock from "./locales/en/clock.json";
import common from "./locales/en/common.json";
import diagnostics from "./locales/en/diagnostics.json";
import library from "./locales/en/library.json";
import notification from "./locales/en/notification.json";
import player from "./locales/en/player.json";
import remote from "./locales/en/remote.json";
import schedule from "./locales/en/schedule.json";
import settings from "./locales/en/settings.json";

const en = {
  translation: {
    alarm,
    announcement,
    backup,
    clock,
    common,
    diagnostics,
    library,
    notification,
    player,
    remote,
    schedule,
    settings,
  },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export const i18next = createInstance();

i18next.init({
  lng: "en",
  resources: { en },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components call `useTranslation`. */
export const { t } = i18next;
