import type { Wish } from "@studshelf/core";
import {
  PRIORITIES,
  PRIORITY_LABELS,
  pick,
  setTitle,
  typedAmountSchema,
  wishFieldsSchema,
} from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CurrencyField } from "@/components/fields/CurrencyField";
import { DateField } from "@/components/fields/DateField";
import { Field } from "@/components/fields/Field";
import { Submit } from "@/components/fields/Submit";
import { TextField } from "@/components/fields/TextField";
import { useForm } from "@/components/fields/use-form";
import { useLeaveGuard } from "@/components/fields/use-leave-guard";
import { layout } from "@/components/layout";
import { goBack, Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { useSheets } from "@/components/use-sheets";
import { CatalogFacts } from "../catalog/CatalogFacts";
import { CatalogRows } from "../catalog/CatalogRows";
import { DeleteButton } from "../entry-form/DeleteButton";
import { type Draft, editOf } from "../entry-form/draft";
import { type Origin, useOpenForm } from "../entry-form/opening";
import { priceAsTyped } from "../entry-form/typed";
import { WhichSet } from "../entry-form/WhichSet";
import { useHolding } from "../sets/use-holding";
import { useShelf } from "../shelf/shelf-context";
import { useSave } from "../shelf/use-save";

const schema = wishFieldsSchema.omit({ addedAt: true }).extend({ targetPrice: typedAmountSchema });

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

export function WishForm({
  draft,
  origin,
}: {
  draft: Draft<"wishlist">;
  origin?: Origin;
}): ReactElement {
  const { start, existing, refused } = draft;
  const [shelf, save] = [useShelf(), useSave()];
  const form = useForm(schema, {
    ...pick(start, schema.keyof().options),
    targetPrice: priceAsTyped(start.targetPrice),
  });
  const leave = useLeaveGuard(form.isDirty);
  const reopen = useOpenForm("wishlist", { how: "replace" });

  const { wish: twin } = useHolding(form.values);
  const { ask } = useSheets();
  const gotIt = existing && {
    label: "Got it",
    onPress: () => router.replace(`/set/new?wishId=${existing.id}`),
  };

  async function offerTwin({ id }: Wish): Promise<void> {
    const answers = [{ value: true, label: "Open that wish" }];
    const open = await ask({
      title: "Already on your wishlist",
      text: "A set needs only one wish.",
      answers,
    });
    if (open) leave(() => router.replace(`/wish/${id}`));
  }

  const submit = form.submit(async (fields) => {
    if (twin && origin) return offerTwin(twin);
    await save(
      [editOf("wishlist", draft, fields)],
      existing ? "Saved" : `${setTitle(fields)} added to your wishlist`,
      { undoable: false },
    );
    if (refused) await shelf.discardRefused([refused]);
    leave(origin ? () => router.dismissTo("/wishlist") : goBack);
  });

  return (
    <Screen
      title={origin ? "New wish" : "Wish"}
      action={
        existing && (
          <DeleteButton list="wishlist" entry={existing} onDeleted={() => leave(goBack)} />
        )
      }
      footer={<Submit form={form} label="Save" onPress={submit} other={gotIt} />}
    >
      <WhichSet form={form} start={start} origin={origin} onPickNear={reopen.withSet} />
      <Field label="Priority">
        <Segments label="Priority" options={PRIORITY_OPTIONS} {...form.field("priority")} />
      </Field>
      <View style={layout.columns}>
        <TextField
          half
          label="Target price"
          placeholder="None"
          inputMode="decimal"
          {...form.text("targetPrice")}
        />
        <CurrencyField half label="Currency" {...form.field("currency")} />
      </View>
      {!start.catalog?.retireDate && (
        <DateField
          label="Expected to retire"
          hint="If you know the date, the bell warns you in time"
          {...form.field("retireDate")}
        />
      )}
      <TextField label="Notes" multiline {...form.text("notes")} />
      {start.catalog && <CatalogFacts facts={start.catalog} />}
      {existing && <CatalogRows entry={existing} />}
    </Screen>
  );
}
