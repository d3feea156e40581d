import { mdiAlertOutline } from "@mdi/js";
import type { VNode } from "preact";

import { t } from "../i18n";
import { describeError } from "../i18n/describeError";
import { Button } from "./Button";
import { Spinner } from "./Spinner";
import { StateMessage } from "./StateMessage";

interface LoadFallbackProps {
  error: unknown;
  errorTitle: string;
  onRetry(): void;
}

/** Replaces content that has no value yet: a spinner, or `error` with a retry button. */
export function LoadFallback({ error, errorTitle, onRetry }: LoadFallbackProps): VNode {
  if (error === null) {
    return <Spinner />;
  }
  return (
    <StateMessage icon={mdiAlertOutline} title={errorTitle} description={describeError(error)}>
      <Button variant="filled" label={t("common.retry")} onClick={onRetry} />
    </StateMessage>
  );
}
