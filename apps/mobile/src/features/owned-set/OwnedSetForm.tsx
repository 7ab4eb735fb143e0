import { setTitle, type Wish } from "@studshelf/core";
import { changing, removing, unlessRefused } from "@studshelf/offline";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CurrencyField } from "@/components/fields/CurrencyField";
import { DateField } from "@/components/fields/DateField";
import { Submit } from "@/components/fields/Submit";
import { TextField } from "@/components/fields/TextField";
import { useForm } from "@/components/fields/use-form";
import { useLeaveGuard } from "@/components/fields/use-leave-guard";
import { layout } from "@/components/layout";
import { goBack, Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { newVisit } from "@/hooks/use-arrival";
import { collectionWith } from "../collection/opening";
import { DeleteButton } from "../entry-form/DeleteButton";
import { type Draft, editOf } from "../entry-form/draft";
import { type Origin, useOpenForm } from "../entry-form/opening";
import { WhichSet } from "../entry-form/WhichSet";
import { STATUS_OPTIONS } from "../sets/status";
import { useHolding } from "../sets/use-holding";
import { useShelf } from "../shelf/shelf-context";
import { useSave } from "../shelf/use-save";
import { asTyped, setFormSchema } from "./form-values";
import { MoreDetails } from "./MoreDetails";
import { QuantityField } from "./QuantityField";
import { useDuplicateQuestion } from "./use-duplicate-question";
import { useOwnPhoto } from "./use-own-photo";

interface Props {
  title: string;
  draft: Draft<"owned">;
  origin?: Origin;
  /** The wish that saving fulfils. */
  wish?: Wish;
}

export function OwnedSetForm({ title, draft, origin, wish: gotten }: Props): ReactElement {
  const { start, existing, refused } = draft;
  const [shelf, save, own] = [useShelf(), useSave(), useOwnPhoto(start)];
  const form = useForm(setFormSchema, asTyped(start, own.photo));
  const { brandId, status } = form.values;
  const leave = useLeaveGuard(form.isDirty);
  const reopen = useOpenForm("owned", { status, how: "replace" });
  const holding = useHolding(form.values);
  const askWhere = useDuplicateQuestion(holding);
  const wish = gotten ?? (origin && holding.wish);

  const saveThen = (next: () => void): (() => Promise<void>) =>
    form.submit(async ({ photo, ...fields }) => {
      const placement = existing ? {} : await askWhere({ ...fields, photoPath: photo });
      if (!placement) return;
      const { addTo } = placement;
      const edit = addTo
        ? changing("owned", addTo, { quantity: addTo.quantity + fields.quantity })
        : editOf("owned", draft, { ...fields, photoPath: photo && start.photoPath });
      const fulfilled = wish
        ? [unlessRefused((addTo ?? start).id, removing("wishlist", wish))]
        : [];

      const added = `${setTitle(fields)} ${wish ? "moved from your wishlist" : "added"}`;
      await save([edit, ...fulfilled], existing ? "Saved" : added, {
        undoable: Boolean(wish ?? addTo),
      });
      if (!addTo && form.changed("photo")) await own.queue(photo);
      if (refused) await shelf.discardRefused([refused]);
      leave(next);
    });

  const finish = origin ? (): void => router.dismissTo(collectionWith()) : goBack;
  const addAnother = (): void =>
    origin === "hand"
      ? reopen.byHand({ brandId })
      : router.dismissTo({ pathname: "/add", params: newVisit({ brandId, status, q: "" }) });

  const other = origin && { label: "Save and add another", onPress: saveThen(addAnother) };
  const footer = <Submit form={form} label="Save" onPress={saveThen(finish)} other={other} />;
  const action = existing && (
    <DeleteButton
      list="owned"
      entry={existing}
      onDeleted={() => leave(() => router.dismissAll())}
    />
  );

  return (
    <Screen title={title} action={action} footer={footer}>
      <WhichSet form={form} start={start} origin={origin} onPickNear={reopen.withSet} />
      <View style={layout.columns}>
        <TextField
          half
          label="Pieces"
          placeholder="Unknown"
          inputMode="numeric"
          {...form.text("pieces")}
        />
        <QuantityField half {...form.text("quantity")} />
      </View>
      <Segments label="Status" options={STATUS_OPTIONS} {...form.field("status")} />
      <View style={layout.columns}>
        <TextField
          half
          label="Price"
          hint="For one copy; 0 is a gift"
          placeholder="Unknown"
          inputMode="decimal"
          {...form.text("price")}
        />
        <CurrencyField half label="Currency" {...form.field("currency")} />
      </View>
      <DateField label="Purchase date" {...form.field("purchaseDate")} />
      <TextField label="Notes" multiline {...form.text("notes")} />
      <MoreDetails form={form} />
    </Screen>
  );
}
