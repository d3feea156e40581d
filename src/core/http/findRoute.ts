import { describeValue } from "../../models/validation";
import { HttpError } from "./messages";

export interface RoutePattern {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  /** A path in which the segment ":id" matches any segment. */
  path: string;
}

const ID_SEGMENT = ":id";

function matchesPath(pattern: string, path: string): boolean {
  if (!pattern.includes(ID_SEGMENT)) {
    return pattern === path;
  }
  const patternSegments = pattern.split("/");
  const segments = path.split("/");
  return (
    patternSegments.length === segments.length &&
    patternSegments.every((segment, index) => segment === ID_SEGMENT || segment === segments[index])
  );
}

/** Returns the matching route and its ":id" segment, or throws a 404 or 405 `HttpError`. */
export function findRoute<Route extends RoutePattern>(
  routes: Route[],
  method: string,
  path: string,
): { route: Route; id: string } {
  const pathRoutes = routes.filter((route) => matchesPath(route.path, path));
  if (pathRoutes.length === 0) {
    throw new HttpError(404, `path is unknown, received ${describeValue(path)}`);
  }
  const route = pathRoutes.find((pathRoute) => pathRoute.method === method);
  if (!route) {
    const allowedMethods = pathRoutes.map((pathRoute) => pathRoute.method).join(", ");
    throw new HttpError(405, `method must be one of ${allowedMethods}, received ${method}`, {
      headers: { Allow: allowedMethods },
    });
  }
  return { route, id: path.split("/")[route.path.split("/").indexOf(ID_SEGMENT)] ?? "" };
}
