import { type CatalogSet, changedFacts, Failure, isUploaded } from "@studshelf/core";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { Submit } from "@/components/fields/Submit";
import { useLeaveGuard } from "@/components/fields/use-leave-guard";
import { OfflineNotice } from "@/components/Notice";
import { Remote } from "@/components/Remote";
import { goBack, Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useToast } from "@/components/toast-context";
import { useOnline } from "@/device/services";
import { useCatalogSet } from "../catalog/queries";
import { typedCountSchema } from "../entry-form/typed";
import { PhotoField } from "../photos/PhotoField";
import { useWaitingPhoto } from "../photos/use-waiting-photo";
import { useApi } from "../session/session-context";
import { useShelf } from "../shelf/shelf-context";
import { FactsFields } from "./FactsFields";
import { useFactsForm } from "./facts-form";
import type { SubmitParams } from "./opening";

const OFFLINE = "Submitting needs a connection.";
const CORRECTION = "Suggest a correction";

function SubmissionForm({ correcting }: { correcting?: CatalogSet }): ReactElement {
  const {
    brandId = "",
    setNumber = "",
    name = "",
    pieces,
    photoOf,
  } = useLocalSearchParams<SubmitParams>();
  const [api, shelf, toast, online] = [useApi(), useShelf(), useToast(), useOnline()];
  // Fixed when the form opens, so that only what the user changes counts as a correction.
  const [{ id, current }] = useState(() => ({ id: randomUUID(), current: correcting }));
  const ownPhoto =
    useWaitingPhoto("set", photoOf) ??
    shelf.snapshot().owned.find((set) => set.id === photoOf)?.photoPath;
  const [photo = ownPhoto ?? null, setPhoto] = useState<string | null>();
  const form = useFactsForm(
    current ?? { brandId, setNumber, name, pieces: typedCountSchema.safeParse(pieces).data },
  );
  const leave = useLeaveGuard(form.isDirty);

  const submit = form.submit(async (facts) => {
    const payload = changedFacts(current ?? {}, facts);
    if (!Object.keys(payload).length && !photo)
      throw new Failure("invalid", "Change a fact or add a photo first.");
    const photoPath = photo && isUploaded(photo) ? photo : null;
    await api.submit({
      body: {
        id,
        kind: current ? "correction" : "new",
        catalogSetId: current?.id,
        payload,
        photoPath,
      },
    });
    if (photo && !photoPath) await shelf.attachPhoto("submission", id, photo);
    toast({ text: "Sent for review. Thank you!" });
    leave(goBack);
  });

  const footer = <Submit form={form} label="Send for review" disabled={!online} onPress={submit} />;
  return (
    <Screen title={current ? CORRECTION : "Submit to catalog"} footer={footer}>
      {!online && <OfflineNotice text={OFFLINE} />}
      <Txt tone="secondary">
        {current ? "Change only what is wrong or missing." : "Brand, number and name are enough."} A
        curator checks it before anyone sees it.
      </Txt>
      <PhotoField
        hint="One that you took. Once approved, it stays in the catalog for everyone."
        value={photo}
        onChange={setPhoto}
      />
      <FactsFields form={form} />
    </Screen>
  );
}

function Correction({ brandId = "", setNumber = "" }: SubmitParams): ReactElement {
  const query = useCatalogSet({ brandId, setNumber });
  if (query.data) return <SubmissionForm correcting={query.data} />;
  return (
    <Screen title={CORRECTION}>
      <Remote query={query} offline={OFFLINE}>
        {() => null}
      </Remote>
    </Screen>
  );
}

export function SubmitScreen(): ReactElement {
  const params = useLocalSearchParams<SubmitParams>();
  return params.kind === "correction" ? <Correction {...params} /> : <SubmissionForm />;
}
