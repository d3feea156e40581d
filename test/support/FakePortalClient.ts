import { TEST_PIN } from "../../dev/testPin";
import type { Runtime } from "../../src/core/Runtime";
import { handlePortalRequest } from "../../src/features/remote/services/handlePortalRequest";
import { startTestRuntime, type TestRuntimeOptions } from "./startTestRuntime";

const AUTHORITY = "127.0.0.1:8080";

export const REMOTE_SETTINGS = { remoteEnabled: true, remotePin: TEST_PIN };

/** Calls the portal's handlers in memory, without a socket. */
export class FakePortalClient {
  token = "";

  constructor(private readonly runtime: Runtime) {}

  /** `requestLine` is a method and a target, such as "GET /status". */
  async sendRequest(requestLine: string, body?: unknown) {
    const [method, target] = requestLine.split(" ");
    const { pathname, searchParams } = new URL(target, `http://${AUTHORITY}`);
    const headers = {
      host: AUTHORITY,
      authorization: `Bearer ${this.token}`,
      "content-type": "application/json",
    };
    const request = {
      method,
      path: pathname,
      query: searchParams,
      headers: new Map(Object.entries(headers)),
      body: new TextEncoder().encode(JSON.stringify(body)),
    };
    const response = await handlePortalRequest(this.runtime, request, AUTHORITY);
    const isJson = response.headers["Content-Type"].startsWith("application/json");
    return {
      ...response,
      body: isJson ? JSON.parse(new TextDecoder().decode(response.body)) : response.body,
    };
  }

  async logIn(pin = TEST_PIN) {
    const response = await this.sendRequest("POST /login", { pin });
    this.token = response.body.token ?? this.token;
    return response;
  }

  async isSignedIn() {
    return (await this.sendRequest("GET /status")).status === 200;
  }
}

/** Starts the runtime with Remote on and one signed-in client. */
export async function startSignedIn(options: TestRuntimeOptions = {}) {
  const context = await startTestRuntime({
    ...options,
    settings: { ...REMOTE_SETTINGS, ...options.settings },
  });
  const client = new FakePortalClient(context.runtime);
  await client.logIn();
  return { ...context, client };
}
