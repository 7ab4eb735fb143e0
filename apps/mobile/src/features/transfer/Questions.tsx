import type { ImportPlan } from "@studshelf/transfer";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { Segments } from "@/components/Segments";
import type { Review } from "./review";

/** Asks how a column writes its dates or prices, where its cells do not show it. */
export function Questions({ review, plan }: { review: Review; plan: ImportPlan }): ReactElement[] {
  const { spellings } = review.choices;
  return plan.questions.map(({ column, message, options }) => (
    <Notice
      key={column}
      tone={spellings.has(column) ? "info" : "accent"}
      icon="help-circle-outline"
      text={message}
    >
      <Segments
        label={message}
        options={options}
        value={spellings.get(column)}
        onChange={(answer) => review.choose({ spellings: new Map(spellings).set(column, answer) })}
      />
    </Notice>
  ));
}
