import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { runAdmin } from "../../../dev/testing/processes";
import { readStarterSets } from "../src/catalog/starter";
import { failsWith, picture, request, useWorld } from "./support";

const world = useWorld();
const folder = mkdtempSync(join(tmpdir(), "studshelf-admin-"));
afterAll(() => rmSync(folder, { recursive: true }));

const admin = (...args) => runAdmin(args, world.env);

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test("the starter catalog is broad, and deepest for the featured brands", async () => {
  const brands = (await readStarterSets()).map((set) => set.brandId);
  expect(brands.length).toBeGreaterThanOrEqual(400);
  expect(new Set(brands).size).toBeGreaterThanOrEqual(8);
  for (const featured of ["mould-king", "lumibricks"])
    expect(brands.filter((id) => id === featured).length).toBeGreaterThanOrEqual(60);
});

test("catalog-import loads the good rows, and run again it erases nothing and spares corrections", async () => {
  const { api, token } = await world.signUpCurator();
  const lookUp = (number) => api.lookUpSet({ query: { brand: "cobi", number } });
  file("mill.png", await picture(900, 600).png().toBuffer());
  const rows =
    "brand,set_number,name,pieces,year,photo\nCOBI,T1,Mill,10,2020,mill.png\nNobody,T2,Barn,,,\nCOBI,T_3,Shed,,,gone.png";
  const first = await admin("catalog-import", file("first.csv", rows), "--photos", folder);
  expect(first.code).toBe(0);
  expect(first.output).toMatch(
    /Row 2: .*Nobody.*"--".*2 added.*1 bad.*Row 3: photo "gone.png".*1 loaded/s,
  );

  const mill = await lookUp("T1");
  expect(
    (await request(world, "get", mill.imagePath.replace(".jpg", "-thumb.jpg"), { token })).status,
  ).toBe(200);
  const { id } = await api.submit({
    body: { kind: "correction", catalogSetId: mill.id, payload: { pieces: 11 } },
  });
  await api.approve({ params: { id }, body: {} });

  await admin(
    "catalog-import",
    file("second.csv", "brand,set_number,name,pieces,year\nCOBI,T1,Windmill,10,"),
  );
  expect(await lookUp("T1")).toEqual({
    ...mill,
    name: "Windmill",
    pieces: 11,
    source: "community",
  });
  expect((await lookUp("T--3")).name).toBe("Shed");
});

test("catalog-import reads Rebrickable's downloads, without gear", async () => {
  const { api } = await world.signUp();
  file("themes.csv", "id,name,parent_id\n1,Town,\n2,Harbour,1\n3,Gear,\n4,Key Chain,3");
  const sets =
    "set_num,name,year,theme_id,num_parts,img_url\nT4-1,Tug,1999,2,0,\nT4-2,Barge,1999,77,5,\nT5-1,Key Ring,1999,4,0,";
  expect((await admin("catalog-import", file("sets.csv.gz", gzipSync(sets)))).output).toContain(
    "2 added",
  );
  expect(await api.lookUpSet({ query: { brand: "lego", number: "T4" } })).toMatchObject({
    name: "Tug",
    theme: "Town",
    pieces: null,
    source: "external",
  });
});

test("the curator flag is granted and revoked", async () => {
  const { api, email } = await world.signUp();
  await admin("curator-grant", email.toUpperCase());
  expect(await api.pendingSubmissions()).toEqual({ items: [] });
  await admin("curator-revoke", email);
  await failsWith(api.pendingSubmissions(), "forbidden");
  expect(await admin("curator-grant", "nobody@example.com")).toEqual({
    code: 1,
    output: "No account has the address nobody@example.com.\n",
  });
});

test("a brand is added, and feedback is listed as plain text", async () => {
  const { api } = await world.signUp();
  await api.sendFeedback({ body: { text: "Please add \u001b[2JTest Bricks" } });
  expect((await admin("feedback-list")).output).toContain("Please add  [2JTest Bricks");
  await admin("brand-add", "Test Bricks", "TB");
  expect(await api.searchCatalog({ query: { brand: "tb", q: "castle" } })).toEqual({ items: [] });
});
