import sharp from "sharp";
import { afterAll, beforeAll, describe, expect } from "vitest";
import { startWorld, type World } from "../../../dev/testing/world";

/** A world that lasts for the file or the `describe` that calls this. */
export function useWorld(api: "real" | "fake" = "real", env = {}): World {
  const world = {};
  beforeAll(async () => void Object.setPrototypeOf(world, await startWorld(api, env)));
  afterAll(() => world.close());
  return world;
}

/** Runs one suite against the real API and against the fake. */
export function describeContract(subject: string, suite: (world: World) => void) {
  describe.each(["real", "fake"])(`${subject}, on the %s API`, (api) => suite(useWorld(api)));
}

export const failsWith = (call, code) => expect(call).rejects.toMatchObject({ code });

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

export async function upload({ api }, kind, more = {}) {
  const file = new Blob([await picture().jpeg().toBuffer()]);
  return (await api.uploadPhoto({ form: { kind, file, ...more } })).path;
}

/** A request as any program might send it, without the app's client. */
export function request({ url }, method, path, { token, body, headers } = {}) {
  return fetch(url + path, {
    method: method.toUpperCase(),
    redirect: "manual",
    headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    body: body instanceof FormData || typeof body === "string" ? body : JSON.stringify(body),
  });
}
