import type { VNode } from "preact";

import { LoginPage } from "./features/login/LoginPage";
import { Shell } from "./features/shell/Shell";
import { useStore } from "./hooks/useStore";
import { sessionStore } from "./state/session";

export function App(): VNode {
  const { token, endReason } = useStore(sessionStore);
  return token === null ? <LoginPage endReason={endReason} /> : <Shell />;
}
