import type { VNode } from "preact";
import { useId } from "preact/hooks";

import { Logo } from "../../components/Logo";
import { t } from "../../i18n";
import type { SessionEndReason } from "../../state/session";
import { PinInput } from "./PinInput";
import { useLogin } from "./useLogin";

export function LoginPage({ endReason }: { endReason: SessionEndReason | null }): VNode {
  const inputId = useId();
  const { pin, errorMessage, remainingLockSec, changePin } = useLogin();
  const isLocked = remainingLockSec > 0;

  return (
    <main class="login">
      <Logo size={72} />
      <h1>{t("common.appName")}</h1>
      <label for={inputId} class="muted">
        {t("login.prompt")}
      </label>
      <PinInput
        id={inputId}
        pin={pin}
        disabled={isLocked}
        hasError={errorMessage !== null}
        onChange={changePin}
      />
      {errorMessage && (
        <div class="notice error">
          <p role="alert">{errorMessage}</p>
          {isLocked && <p role="timer">{t("login.countdown", { count: remainingLockSec })}</p>}
        </div>
      )}
      {!errorMessage && endReason && (
        <p class="notice" role="alert">
          {t(`login.endReasons.${endReason}`)}
        </p>
      )}
      <p class="caption">{t("login.privacy")}</p>
    </main>
  );
}
