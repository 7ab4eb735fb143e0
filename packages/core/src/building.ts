import { daysBetween } from "./dates";
import type { OwnedFields, Status } from "./entries";

type BuildFields = Pick<OwnedFields, "status" | "startedOn" | "builtOn">;

/** What a status button sets. It fills a missing date and takes back today's, and keeps older ones. */
export function withStatus(
  set: Omit<BuildFields, "status">,
  status: Status,
  today: string,
): BuildFields {
  const { startedOn, builtOn } = set;
  const older = (day: string | null): string | null => (day === today ? null : day);
  if (status === "built") return { status, startedOn, builtOn: builtOn ?? today };
  if (status === "backlog") return { status, startedOn: older(startedOn), builtOn: older(builtOn) };
  return {
    status,
    startedOn: startedOn ?? (older(builtOn) ? null : today),
    builtOn: older(builtOn),
  };
}

/** The days that a finished build took, counting both ends. */
export function buildDays({ startedOn, builtOn }: BuildFields): number | undefined {
  if (!startedOn || !builtOn || builtOn < startedOn) return undefined;
  return daysBetween(startedOn, builtOn) + 1;
}
