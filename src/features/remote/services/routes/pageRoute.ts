import type { HttpResponse } from "../../../../core/http/messages";
import portalPage from "../../../../generated/portalPage.json";
import type { PortalRoute } from "./PortalRoute";

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src '${portalPage.scriptHash}'`,
  `style-src '${portalPage.styleHash}'`,
  "connect-src 'self'",
  "img-src data: blob:",
  "font-src data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

function getPage(): HttpResponse {
  return {
    status: 200,
    headers: {
      "Content-Type": "text/html; charset=utf-8",
      "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    },
    body: new TextEncoder().encode(portalPage.html),
  };
}

export const PAGE_ROUTE: PortalRoute = {
  method: "GET",
  path: "/",
  isPublic: true,
  handle: getPage,
};
