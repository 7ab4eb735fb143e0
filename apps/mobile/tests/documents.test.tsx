import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { openApp, press } from "./support/app";

const CSV = "brand,set_number,name\nCOBI,T-700,Café\nAcme Blox,T-800,Rover\n";

function pickFileIn(encoding) {
  const file = new File(Paths.cache, "picked");
  file.write(Buffer.from(CSV, encoding));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: "sets.csv" }] });
}

test("a picked file is imported", async () => {
  pickFileIn("utf8");
  const { server } = await openApp("/import");
  for (const button of ["Choose a file", "Preview", "Import 1 row"]) await press(button);

  expect(screen.getByText("1 added, 1 skipped")).toBeVisible();
  expect(server.received("pushOwned")[0].body.changes[0].fields.name).toBe("Café");
});

test("the phone's own decoder refuses a file that is not UTF-8", async () => {
  pickFileIn("latin1");
  await openApp("/import");
  await press("Choose a file");
  expect(screen.getByText(/not UTF-8 text/)).toBeVisible();
});

test("a cancelled pick leaves Import as it was", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await openApp("/import");
  await press("Choose a file");
  expect(screen.getByText("Bring your list as it is")).toBeVisible();
  expect(screen.queryByText(/didn't work/)).toBeNull();
});

test("an export reaches the share sheet with its BOM, twice in a day too", async () => {
  await openApp("/export");
  await press("Export CSV");
  await press("Export CSV");

  const [uri, options] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/studshelf-[\d-]+\.csv$/);
  expect(options).toEqual({ mimeType: "text/csv" });
  expect(Buffer.from(await new File(uri).bytes()).toString()).toMatch(/^\uFEFF.*A gift 🎁/s);
});

test("the wishlist is shared as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openApp("/wishlist");
  await press("Share the wishlist");
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("COBI T-400 Clock Tower"),
  });
});
