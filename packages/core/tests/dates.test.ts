import { afterEach, describe, expect, test, vi } from "vitest";
import { buildDays, isRetiringSoon, localDay, retirementOn, withStatus } from "../src";

afterEach(() => vi.unstubAllEnvs());

// Each window spans its zone's change of clocks, and starts on a day that is another one in UTC.
describe.each([
  ["Pacific/Auckland", "2027-02-28T11:30:00Z"],
  ["America/Los_Angeles", "2027-03-02T07:30:00Z"],
])("on 1 March in %s", (zone, moment) => {
  test.each([
    ["2027-02-28", -1, "retired"],
    ["2027-03-01", 0, "soon"],
    ["2027-04-30", 60, "soon"],
    ["2027-05-01", 61, "later"],
  ])("%s is %i days away: %s", (date, daysLeft, phase) => {
    vi.stubEnv("TZ", zone);
    expect(retirementOn(date, localDay(moment))).toEqual({ date, daysLeft, phase });
  });
});

test("a wish takes its own retirement date only where the catalog has none", () => {
  const soon = (retireDate, catalog) => isRetiringSoon({ retireDate, catalog }, "2027-03-01");
  expect(soon("2027-03-10", null)).toBe(true);
  expect(soon("2027-03-10", { retireDate: null })).toBe(true);
  expect(soon("2027-03-10", { retireDate: "2028-01-01" })).toBe(false);
  expect(soon(null, null)).toBe(false);
});

test("status buttons date a build, and invent no start", () => {
  const sealed = { status: "backlog", startedOn: null, builtOn: null };
  const built = withStatus(withStatus(sealed, "in_progress", "2027-01-01"), "built", "2027-01-03");
  expect(buildDays(built)).toBe(3);
  expect(withStatus(sealed, "built", "2027-01-03")).toEqual({
    status: "built",
    startedOn: null,
    builtOn: "2027-01-03",
  });
  expect(withStatus(built, "in_progress", "2027-01-03").startedOn).toBe("2027-01-01");
  for (const slip of ["in_progress", "backlog"]) {
    expect(withStatus(withStatus(built, slip, "2027-06-01"), "built", "2027-06-01")).toEqual(built);
  }
});
