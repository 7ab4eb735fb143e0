import { isFailure, setNumberSchema } from "@studshelf/core";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { TextField } from "@/components/fields/TextField";
import { OfflineNotice } from "@/components/Notice";
import { Column } from "@/components/Screen";
import { useAction } from "@/components/use-action";
import { useOnline } from "@/device/services";
import { useStillHere } from "@/hooks/use-still-here";
import { lookUp } from "../catalog/queries";
import type { FormOpener } from "../entry-form/opening";
import { useApi } from "../session/session-context";
import { BrandField } from "../sets/BrandField";
import type { BrandChoice } from "./SearchMode";

export function NumberMode({
  brand,
  open,
}: {
  brand: BrandChoice;
  open: FormOpener;
}): ReactElement {
  const api = useApi();
  const online = useOnline();
  const stillHere = useStillHere();
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState(false);
  const number = setNumberSchema.safeParse(typed);

  const [find, busy] = useAction(async () => {
    setTried(true);
    if (!brand.value || !number.success) return;
    const sought = { brandId: brand.value, setNumber: number.data };
    if (!online) return open.byHand(sought);
    try {
      const set = await lookUp(api, sought);
      if (stillHere()) open.withSet(set);
    } catch (error) {
      if (stillHere()) open.byHand(sought, isFailure(error, "not_found") ? "missed" : "unanswered");
    }
  });

  return (
    <Column>
      {!online && (
        <OfflineNotice text="Brand and number are enough for now. The catalog's facts follow when you're back." />
      )}
      <BrandField {...brand} error={tried && !brand.value ? "Choose a brand" : undefined} />
      <TextField
        label="Set number"
        hint="As printed on the box"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        error={tried ? number.error?.issues[0]?.message : undefined}
        onChange={setTyped}
        onSubmitEditing={find}
      />
      <Button
        look="main"
        label={online ? "Look up" : "Continue by hand"}
        busy={busy}
        onPress={find}
      />
    </Column>
  );
}
