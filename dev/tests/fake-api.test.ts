import { expect, test } from "vitest";
import { failsWith, request, useWorld } from "../../apps/api/tests/support";

const world = useWorld("fake");
const switchTo = (mode) => request(world, "post", `/fake/${mode}`);

test("it has its canned set", async () => {
  const { api } = await world.signUp();
  expect(await api.lookUpSet({ query: { brand: "b1", number: "10-200" } })).toMatchObject({
    id: "c1",
    name: "Castle Gate",
    pieces: 520,
    retireDate: "2025-07-01",
  });
});

test("it can be switched to fail, answer 401, delay, and back", async () => {
  const { api, user } = await world.signUp();
  await failsWith(
    switchTo("fail").then(() => api.account()),
    "unavailable",
  );
  await failsWith(
    switchTo("401").then(() => api.account()),
    "signed_out",
  );
  await switchTo("delay");
  await expect(fetch(`${world.url}/health`, { signal: AbortSignal.timeout(300) })).rejects.toThrow(
    "timeout",
  );
  await switchTo("normal");
  expect(await api.account()).toEqual(user);
});
