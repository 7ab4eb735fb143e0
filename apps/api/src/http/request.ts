import { describeIssues, Failure, type Route } from "@studshelf/core";
import type { HonoRequest } from "hono";

const PARTS = ["params", "query", "body", "form"] as const;

type Part = (typeof PARTS)[number];

const READERS: Record<Part, (request: HonoRequest) => Promise<unknown>> = {
  params: async (request) => request.param(),
  query: async (request) => request.query(),
  body: async (request) => JSON.parse((await request.text()) || "{}"),
  form: (request) => request.parseBody(),
};

/** The parts of a request that its route declares, each checked against the contract. */
export async function checkRequest(route: Route, request: HonoRequest): Promise<object> {
  const checked: Partial<Record<Part, unknown>> = {};
  for (const part of PARTS) {
    const schema = route[part];
    if (!schema) continue;
    const sent = await READERS[part](request).catch(() => {
      throw new Failure(
        "invalid",
        `The request is not valid ${route.form ? "form data" : "JSON"}.`,
      );
    });
    const { data, error } = schema.safeParse(sent);
    if (error && part === "params") throw new Failure("not_found", "There is nothing here.");
    if (error) throw new Failure("invalid", describeIssues(error));
    checked[part] = data;
  }
  return checked;
}
