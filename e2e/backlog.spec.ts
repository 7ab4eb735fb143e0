import { addSets } from "../dev/testing/entries";
import { expect, test } from "./support/test";

const pickOf = async (phone) =>
  (await phone.role("group", "The wheel's pick").innerText()).split("\n")[0];

/** The pointer is at the top, so the label nearest to it is the highest. */
const underPointer = (phone) =>
  phone
    .role("img", /^Wheel/)
    .locator("text")
    .evaluateAll(
      (labels) =>
        labels.toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0]
          .textContent,
    );

test("Acceptance check 4: Spinner", async ({ newPhone, user }) => {
  await addSets(user, { name: "Mill" }, { name: "Barn" }, { name: "Crane" });
  const phone = await newPhone(user);
  await phone.tab("Backlog");
  await phone.shows({ Waiting: "3 sets", Pieces: "300" });
  await phone.tap("Spin");
  await phone.sees("Spinning…");
  const pick = await pickOf(phone);
  expect(await underPointer(phone)).toBe(pick);

  await phone.tap("Start building");
  await phone.shows({ Waiting: "2 sets" });
  await expect(phone.row(pick)).toContainText("Day 1");
  await phone.tab("Collection");
  await expect(phone.row(pick)).toContainText("In progress");
});

test("Acceptance check 5: Spinner disabled", async ({ newPhone, user }) => {
  await addSets(user, {}, { status: "built" });
  const phone = await newPhone(user);
  await phone.tab("Backlog");
  await expect(phone.button("Spin")).toBeDisabled();
  await phone.sees("The wheel needs two different sets in your backlog.");
});

test("a narrowed wheel of many sets stops on the set that it names, and never on the last one", async ({
  newPhone,
  user,
}) => {
  await addSets(
    user,
    ...Array.from({ length: 40 }, (_, at) =>
      at % 2 ? { name: `Small ${at}` } : { name: `Big ${at}`, pieces: 4000 },
    ),
  );
  const phone = await newPhone(user, { reducedMotion: "reduce" });
  await phone.tab("Backlog");
  await phone.tap(/^Size/, /^A short evening/);
  const picks = [];
  for (let spins = 0; spins < 5; spins++) {
    await phone.tap(/^Spin( again)?$/);
    const pick = await pickOf(phone);
    expect(pick).toMatch(/^Small/);
    expect(pick).not.toBe(picks.at(-1));
    await expect.poll(() => underPointer(phone)).toBe(pick);
    picks.push(pick);
  }
});
