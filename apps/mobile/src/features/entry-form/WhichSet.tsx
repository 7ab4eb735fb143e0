import type { CatalogFacts, ListName, SetIdentity } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TextField } from "@/components/fields/TextField";
import type { Form } from "@/components/fields/use-form";
import { layout } from "@/components/layout";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { dotted } from "@/format";
import { catalogPath } from "../catalog/links";
import { BrandField } from "../sets/BrandField";
import { HoldingNotice } from "../sets/Holding";
import { SetPicture } from "../sets/SetPicture";
import { useBrandName } from "../sets/use-brand-name";
import { openSubmission } from "../submissions/opening";
import type { Draft } from "./draft";
import { LookupMiss } from "./LookupMiss";
import type { FormOpener, Origin } from "./opening";
import { countAsTyped } from "./typed";

interface Props {
  form: Pick<Form<SetIdentity & { name: string; pieces?: string }>, "values" | "field" | "text">;
  start: Draft<ListName>["start"];
  /** Only a new entry has one. */
  origin: Origin | undefined;
  onPickNear: FormOpener["withSet"];
}

/** The top of a set's or a wish's form: its picture, brand, number and name. */
export function WhichSet({ form, start, origin, onPickNear }: Props): ReactElement {
  const brandName = useBrandName();
  const typed = { ...form.values, setNumber: form.values.setNumber.trim() };

  function fillBlanks({ name = "", pieces }: Partial<CatalogFacts>): void {
    if (!typed.name) form.field("name").onChange(name);
    if (typed.pieces === "") form.field("pieces").onChange(countAsTyped(pieces));
  }

  return (
    <>
      {start.catalog && <SetPicture set={start} size={150} wide />}
      {origin === "missed" && (
        <LookupMiss
          sought={start}
          onPick={onPickNear}
          onSubmitted={fillBlanks}
          onSubmit={() => openSubmission("new", typed)}
        />
      )}
      {origin === "unanswered" && (
        <Notice
          title="The catalog didn't answer"
          text="Enter the set by hand. If the catalog has it, its facts follow later."
        />
      )}
      {origin === "catalog" && start.catalog ? (
        <View style={styles.snug}>
          <Row
            label={dotted(brandName(start.brandId), start.setNumber, start.catalog.year)}
            value="Catalog"
            onPress={() => router.push(catalogPath(start))}
          />
        </View>
      ) : (
        <View style={layout.columns}>
          <BrandField half placeholder="Choose" {...form.field("brandId")} />
          <TextField
            half
            label="Set number"
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.text("setNumber")}
          />
        </View>
      )}
      {origin && <HoldingNotice set={typed} />}
      <TextField
        label="Name"
        placeholder="Optional"
        autoCapitalize="words"
        {...form.text("name")}
      />
    </>
  );
}

const styles = StyleSheet.create({ snug: { marginVertical: -gap.sm } });
