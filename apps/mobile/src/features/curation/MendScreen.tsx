import { changedFacts, type Submission } from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { Submit } from "@/components/fields/Submit";
import { useLeaveGuard } from "@/components/fields/use-leave-guard";
import { Gone } from "@/components/Gone";
import { goBack, Screen } from "@/components/Screen";
import { Toggle } from "@/components/Toggle";
import { FactsFields } from "../submissions/FactsFields";
import { useFactsForm } from "../submissions/facts-form";
import { useCurate, usePendingSubmissions } from "./queries";

function MendForm({ id, current, payload, photoPath }: Submission): ReactElement {
  const curate = useCurate();
  const submitted = { ...current, ...payload };
  const form = useFactsForm(submitted);
  const leave = useLeaveGuard(form.isDirty);
  const [withPhoto, setWithPhoto] = useState(true);

  const approve = form.submit(async (facts) => {
    const body = { payload: changedFacts(submitted, facts), withoutPhoto: !withPhoto };
    await curate((api) => api.approve({ params: { id }, body }), "Published to the catalog");
    leave(goBack);
  });

  return (
    <Screen
      title="Mend submission"
      footer={<Submit form={form} label="Approve" onPress={approve} />}
    >
      {photoPath && <Toggle label="Publish the photo" value={withPhoto} onChange={setWithPhoto} />}
      <FactsFields form={form} />
    </Screen>
  );
}

export function MendScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [submission] = useState(
    usePendingSubmissions().data?.items.find((pending) => pending.id === id),
  );
  return submission ? (
    <MendForm {...submission} />
  ) : (
    <Gone title="Nothing to mend" text="Open a submission from the curator queue." />
  );
}
