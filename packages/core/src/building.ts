import { daysBetween } from "./dates";
import type { OwnedFields, Status } from "./entries";

type BuildFields = Pick<OwnedFields, "status" | "startedOn" | "builtOn">;

/** What a status button sets. Taking a built set apart keeps the record of that build. */
export function withStatus(set: BuildFields, status: Status, today: string): BuildFields {
  const { startedOn, builtOn } = set;
  const underWay = set.status === "in_progress";
  if (status === set.status) return { status, startedOn, builtOn };
  if (status === "backlog") return { status, startedOn: underWay ? null : startedOn, builtOn };
  if (status === "built") return { status, startedOn: underWay ? startedOn : null, builtOn: today };
  const resumed = set.status === "built" && builtOn === today;
  return { status, startedOn: (resumed && startedOn) || today, builtOn: null };
}

/** The days that a finished build took, counting both ends. */
export function buildDays({ startedOn, builtOn }: BuildFields): number | undefined {
  if (!startedOn || !builtOn || builtOn < startedOn) return undefined;
  return daysBetween(startedOn, builtOn) + 1;
}
