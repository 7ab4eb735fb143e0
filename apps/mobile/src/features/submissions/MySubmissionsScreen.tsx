import { router } from "expo-router";
import type { ReactElement } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { useMySubmissions } from "./queries";
import { SubmissionLine } from "./SubmissionLine";
import { SubmissionList } from "./SubmissionList";

const TAGS = {
  pending: { label: "Pending", tone: "accent" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
} as const;

export function MySubmissionsScreen(): ReactElement {
  const query = useMySubmissions();
  return (
    <Screen
      fixed
      title="My submissions"
      footer={<Button look="main" label="Submit a set" onPress={() => router.push("/submit")} />}
    >
      <SubmissionList
        query={query}
        empty={
          <Blank
            art="paper-plane-outline"
            title="No submissions yet"
            text="Collectors fill the catalog. Send in a set that is missing, or correct one from its page."
          />
        }
      >
        {(submission) => (
          <>
            <SubmissionLine
              submission={submission}
              trailing={<Tag {...TAGS[submission.status]} />}
            />
            {submission.reason ? (
              <Txt tone="secondary">The curator wrote: {submission.reason}</Txt>
            ) : null}
          </>
        )}
      </SubmissionList>
    </Screen>
  );
}
