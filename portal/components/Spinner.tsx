import type { VNode } from "preact";

import { t } from "../i18n";

export function Spinner(): VNode {
  return <div class="spinner" role="progressbar" aria-label={t("common.loading")} />;
}
