import type { ReactElement } from "react";
import { Gone } from "@/components/Gone";

export function NotFoundScreen(): ReactElement {
  return <Gone title="That link leads nowhere" text="It may be mistyped, or cut short." />;
}
