import type { RoutePattern } from "../../../../core/http/findRoute";
import type { HttpRequest, HttpResponse } from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";

export interface PortalRoute extends RoutePattern {
  /** Whether the route needs no session token. */
  isPublic?: boolean;
  /** `id` is the path's ":id" segment. */
  handle(runtime: Runtime, request: HttpRequest, id: string): HttpResponse | Promise<HttpResponse>;
}
