import { readFileSync, writeFileSync } from "node:fs";
import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { changeSchemas, contract, errorReplySchema, type Route } from "@studshelf/core";
import { stringify } from "yaml";

const FILE = new URL("../openapi.yaml", import.meta.url);

function operation(operationId: string, route: Route): RouteConfig {
  const { method, summary, access, params, query, body, form, reply, status = 200 } = route;
  const schema = body ?? form;
  const type = body ? "application/json" : "multipart/form-data";
  return {
    operationId,
    method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary,
    security: access === "anyone" ? [] : [{ session: access === "curator" ? ["curator"] : [] }],
    request: { params, query, body: schema && { required: true, content: { [type]: { schema } } } },
    responses: {
      [status]: {
        description: "Success",
        content: reply && { "application/json": { schema: reply } },
      },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
registry.registerComponent("responses", "Error", {
  description: "An error, with a message for the user",
  content: { "application/json": { schema: { $ref: "#/components/schemas/Error" } } },
});
for (const [name, route] of Object.entries(contract)) registry.registerPath(operation(name, route));

const schemas = [errorReplySchema.meta({ id: "Error" }), ...Object.values(changeSchemas)];
const document = new OpenApiGeneratorV31([...schemas, ...registry.definitions]).generateDocument({
  openapi: "3.1.0",
  info: { title: "Studshelf API", version: "1" },
});
const yaml = `# Made from packages/core by \`npm run openapi\`.\n${stringify(document, { aliasDuplicateObjects: false })}`;

if (!process.argv.includes("--check")) {
  writeFileSync(FILE, yaml);
} else if (readFileSync(FILE, "utf8") !== yaml) {
  console.error("openapi.yaml is out of date. Run: npm run openapi");
  process.exitCode = 1;
}
