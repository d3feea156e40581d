import { useState } from "preact/hooks";

import { PIN_LENGTH } from "../../../src/models/Settings";
import { postLogin } from "../../api/endpoints";
import { ApiError } from "../../api/errors";
import { t } from "../../i18n";
import { describeError } from "../../i18n/describeError";
import { startSession } from "../../state/session";
import { useCountdown } from "./useCountdown";

interface Login {
  pin: string;
  errorMessage: string | null;
  remainingLockSec: number;
  /** Submits `pin` as soon as it is complete. */
  changePin(pin: string): void;
}

function describeLoginError(error: unknown): string {
  if (error instanceof ApiError && error.code === "loginBlocked") {
    return t("login.blocked");
  }
  if (error instanceof ApiError && error.status === 401) {
    return t("login.wrongPin");
  }
  return describeError(error);
}

export function useLogin(): Login {
  const [pin, setPin] = useState("");
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [remainingLockSec, startLock] = useCountdown();

  async function submitPin(completePin: string): Promise<void> {
    try {
      startSession((await postLogin(completePin)).token);
    } catch (error) {
      setPin("");
      if (error instanceof ApiError && error.retryAfterSec > 0) {
        startLock(error.retryAfterSec);
      } else {
        setFailureMessage(describeLoginError(error));
      }
    }
  }

  function changePin(nextPin: string): void {
    setPin(nextPin);
    setFailureMessage(null);
    if (nextPin.length === PIN_LENGTH) {
      submitPin(nextPin);
    }
  }

  const errorMessage = remainingLockSec > 0 ? t("login.locked") : failureMessage;
  return { pin, errorMessage, remainingLockSec, changePin };
}
