import { findRoute } from "../../../core/http/findRoute";
import {
  createErrorResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../../../core/http/messages";
import type { Runtime } from "../../../core/Runtime";
import { ValidationError } from "../../../models/validation";
import { StorageUnavailableError } from "../../../services/persistence";
import { ALARM_ROUTES } from "./routes/alarmRoutes";
import { LIBRARY_ROUTES } from "./routes/libraryRoutes";
import { PAGE_ROUTE } from "./routes/pageRoute";
import { PLAYER_ROUTES } from "./routes/playerRoutes";
import { readBearerToken } from "./routes/requestInput";
import { SESSION_ROUTES } from "./routes/sessionRoutes";
import { SETTINGS_ROUTES } from "./routes/settingsRoutes";
import { isSessionActive } from "./sessions";

const ROUTES = [
  PAGE_ROUTE,
  ...SESSION_ROUTES,
  ...SETTINGS_ROUTES,
  ...PLAYER_ROUTES,
  ...LIBRARY_ROUTES,
  ...ALARM_ROUTES,
];

/** The Host check stops DNS rebinding, and the Origin check stops requests from other sites. */
function assertSameOrigin({ headers }: HttpRequest, authority: string): void {
  if (headers.get("host") !== authority) {
    throw new HttpError(403, `Host must be ${authority}`);
  }
  if (headers.has("origin") && headers.get("origin") !== `http://${authority}`) {
    throw new HttpError(403, `Origin must be http://${authority}`);
  }
}

function assertSignedIn(runtime: Runtime, request: HttpRequest): void {
  if (!isSessionActive(runtime, readBearerToken(request))) {
    throw new HttpError(401, "Authorization must carry an unexpired token from POST /login", {
      headers: { "WWW-Authenticate": "Bearer" },
    });
  }
}

/** Throws `error` again if it is not one of the expected failures. */
function createRejectionResponse(error: unknown): HttpResponse {
  if (error instanceof HttpError) {
    return createErrorResponse(error);
  }
  if (error instanceof ValidationError) {
    return createErrorResponse(
      new HttpError(400, error.message, { details: { field: error.field } }),
    );
  }
  if (error instanceof StorageUnavailableError) {
    return createErrorResponse(new HttpError(503, error.message));
  }
  throw error;
}

/** Answers a request to the portal, which is bound to `authority` ("host:port"). */
export async function handlePortalRequest(
  runtime: Runtime,
  request: HttpRequest,
  authority: string,
): Promise<HttpResponse> {
  try {
    assertSameOrigin(request, authority);
    const { route, id } = findRoute(ROUTES, request.method, request.path);
    if (!route.isPublic) {
      assertSignedIn(runtime, request);
    }
    return await route.handle(runtime, request, id);
  } catch (error) {
    return createRejectionResponse(error);
  }
}
