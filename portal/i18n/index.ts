import { createInstance } from "i18next";

import translation from "./en.json";

const en = { translation };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

const i18next = createInstance();

i18next.init({
  lng: "en",
  resources: { en },
  initAsync: false,
  showSupportNotice: false,
  // Preact renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export const { t } = i18next;
