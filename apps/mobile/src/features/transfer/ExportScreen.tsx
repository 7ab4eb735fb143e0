import { localDay, tallyOf } from "@studshelf/core";
import { exportCsv, exportJson, IMPORT_LIMITS } from "@studshelf/transfer";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Figure, Figures } from "@/components/Figure";
import { Heading } from "@/components/Heading";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { Txt } from "@/components/Txt";
import { useServices } from "@/device/services";
import { countOf, formatNumber } from "@/format";
import { useStored } from "../shelf/shelf-context";
import { OncePulled } from "../sync/OncePulled";

const CSV = {
  label: "CSV",
  mimeType: "text/csv",
  about: "One row for each set and wish. It opens in any spreadsheet, and imports here again.",
};

const JSON_FILE = {
  label: "JSON",
  mimeType: "application/json",
  about: "A backup that always imports here again whole, however large your collection is.",
};

const FORMATS = [CSV, JSON_FILE].map((value) => ({ value, label: value.label }));

export function ExportScreen(): ReactElement {
  const { documents } = useServices();
  const [owned, wishlist] = [useStored("owned"), useStored("wishlist")];
  const [brands, hasPulled] = [useStored("brands"), useStored("hasPulled")];
  const [format, setFormat] = useState(CSV);
  const rows = owned.length + wishlist.length;

  function share(): Promise<void> {
    const collection = { owned, wishlist };
    return documents.share({
      name: `studshelf-${localDay()}.${format.label.toLowerCase()}`,
      text:
        format === CSV
          ? exportCsv(collection, brands)
          : exportJson(collection, new Date().toISOString()),
      mimeType: format.mimeType,
    });
  }

  if (rows === 0) {
    return (
      <Screen title="Export">
        <OncePulled>
          <Blank
            art="share-outline"
            title="Nothing to export yet"
            text="Once you have sets or wishes, you can take them with you at any time."
          >
            <Button look="main" label="Add a set" onPress={() => router.push("/add")} />
          </Blank>
        </OncePulled>
      </Screen>
    );
  }
  return (
    <Screen
      title="Export"
      footer={
        <Button look="main" icon="share-outline" label={`Export ${format.label}`} onPress={share} />
      }
    >
      {!hasPulled && (
        <Notice
          tone="accent"
          title="Not synced yet"
          text="The file will lack the sets that this phone has not received from your account."
        />
      )}
      <Figures>
        <Figure label="Collection" value={countOf(tallyOf(owned).sets, "set")} />
        <Figure label="Wishlist" value={countOf(wishlist.length, "wish")} />
      </Figures>
      <Heading>Format</Heading>
      <Segments label="Format" options={FORMATS} value={format} onChange={setFormat} />
      <Txt tone="secondary">{format.about}</Txt>
      {format === CSV && rows > IMPORT_LIMITS.csvRows && (
        <Notice
          tone="accent"
          title="Choose JSON for a backup"
          text={`This file will have ${countOf(rows, "row")}, and a CSV import takes ${formatNumber(IMPORT_LIMITS.csvRows)} at a time.`}
        />
      )}
      <Notice
        icon="phone-portrait-outline"
        title="Made on this phone, also offline"
        text="The file holds all that you entered, including prices, notes and edits not yet synced. Your photos stay in your account."
      />
    </Screen>
  );
}
