import { drawCastle } from "../dev/samples/castle-picture";
import { addSets } from "../dev/testing/entries";
import { expect, test } from "./support/test";

test("Acceptance check 11: Private profile", async ({ phone, newPhone, world }) => {
  const owner = await newPhone(await world.signUp({ displayName: "Shy Builder" }));
  const isPublic = owner.role("switch", /^Public profile/);
  await owner.tap("Profile");
  await isPublic.click();
  await expect(isPublic).toBeChecked();
  await phone.tab("Community");
  await phone.fill({ "Find a collector": "shy" });
  await phone.tap("Shy Builder");
  await phone.sees("Shy Builder keeps the collection private.");

  await isPublic.click();
  await expect(isPublic).not.toBeChecked();
  await phone.tap("Back");
  await phone.fill({ "Find a collector": "Shy Builder" });
  await phone.sees("No collector found");
});

test("one user submits a set with a photo, a curator approves it, and a second user finds it", async ({
  phone,
  newPhone,
  world,
}) => {
  await phone.tab("Community");
  await phone.tap("My submissions", "Submit a set", /^Add a photo/);
  await phone.upload("Choose from library", "fort.png", await drawCastle(3));
  await phone.pick("Brand", "Pantasy");
  await phone.fill({ "Set number": "T77", Name: "Windswept Fort", "Estimated value": "80" });
  await phone.afterReply(/\/media$/, () => phone.tap("Send for review"));
  await phone.sees("Pending");

  const curator = await newPhone(await world.signUpCurator());
  await curator.tap("Profile", "Curator queue");
  await curator.seesPhotoOf("Windswept Fort");
  await curator.role("group", "Windswept Fort").getByRole("button", { name: "Mend" }).click();
  await curator.fill({ Pieces: "640" });
  await curator.tap("Approve");
  await curator.sees("Published to the catalog");

  const second = await newPhone(await world.signUp());
  await second.tap("Add");
  await second.fill({ "Search the catalog": "windswept" });
  await second.tap(/^Windswept Fort.*640/);
  await second.seesPhotoOf("Windswept Fort");
});

test("a correction shows as a diff, and its rejection reaches the contributor", async ({
  phone,
  newPhone,
  world,
}) => {
  await world.addCatalogSet({
    brandId: "cobi",
    setNumber: "T78",
    name: "Doubtful Barge",
    pieces: 100,
  });
  await phone.open("/catalog/cobi/T78");
  await phone.tap("Suggest a correction");
  await phone.fill({ Pieces: "101" });
  await phone.tap("Send for review");

  const curator = await newPhone(await world.signUpCurator());
  await curator.tap("Profile", "Curator queue");
  await expect(curator.role("group", "Pieces: from 100 to 101")).toBeVisible();
  await curator.role("group", "Doubtful Barge").getByRole("button", { name: "Reject" }).click();
  await curator.fill({ Reason: "The box says 100" });
  await curator.tap("Reject");
  await curator.sees("Rejected");

  await phone.open("/submissions");
  await phone.sees("Rejected", "The curator wrote: The box says 100");
  await phone.inspect("submissions");
});

test("a curator withdraws a set, and a 403 hides the queue", async ({ newPhone, world }) => {
  const curator = await world.signUpCurator();
  await world.addCatalogSet({ brandId: "cobi", setNumber: "T79", name: "Mistake" });
  const phone = await newPhone(curator);
  await phone.afterSync(() => phone.open("/catalog/cobi/T79"));
  await phone.tap("Withdraw the set", "Withdraw", "Profile");
  await expect(curator.api.lookUpSet({ query: { brand: "cobi", number: "T79" } })).rejects.toThrow(
    "not in the catalog",
  );

  await world.sql("update users set is_curator = false where id = $1", [curator.user.id]);
  await phone.tap("Curator queue", "Go back");
  await phone.sees("Send feedback");
  await expect(phone.button("Curator queue")).toHaveCount(0);
});

test("a link opens a set or a profile, also after signing in first", async ({
  newPhone,
  user,
  world,
}) => {
  const owner = await world.signUp({ displayName: "Linked Collector" });
  await owner.api.updateAccount({ body: { isPublic: true, showCollection: true } });
  await addSets(owner, { name: "On the last page" }, ...Array(120).fill({}));

  const phones = [await newPhone(), await newPhone()];
  await phones[0].open("/catalog/lego/10305");
  await phones[1].open(`/collector/${owner.user.id}`);
  for (const phone of phones) await phone.signIn(user);
  await phones[0].tap("Add to wishlist", "Save");
  await expect(phones[0].button("Got it: Lion Knights' Castle")).toBeVisible();

  await phones[1].text("Linked Collector").hover();
  await expect
    .poll(async () => {
      await phones[1].page.mouse.wheel(0, 5000);
      return phones[1].text("On the last page").count();
    })
    .toBe(1);
});
