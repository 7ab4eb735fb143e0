import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";

/** What an import does beyond copying cells. */
export function Remarks({ notices }: { notices: readonly string[] }): ReactElement | null {
  return notices.length > 0 ? <Notice title="Good to know" text={notices.join("\n")} /> : null;
}
