import { expect, test } from "vitest";
import { each, plan, read } from "./helpers";

const FLAGS = [1, 2, 3].map((flag) => `Flag ${flag} not used`).join();

const BRICKSET = {
  2017: [
    "Number,Theme,Subtheme,Year,SetName,Minifigs,Pieces,UKPrice,USPrice,CAPrice,EAN,UPC,Notes,QtyOwned,NewValue(USD),UsedValue(USD)",
    '"90001-1","Town","",2016,"Mill",4,850,59.99,69.99,,,,"",2,80.0000,55.0000,',
    "",
    "",
  ],
  2020: [
    "SetID,Number,Variant,Theme,Subtheme,Year,Name,Minifigs,Pieces,UKPrice,USPrice,CAPrice,EUPrice,ImageURL,OwnedBy,WantedBy,Owned,Wanted,QtyOwned,Rating",
    '27001,"90001","1","Town","","2016","Mill",4,850,59.99,69.99,,,"",1692,352,"Yes","No",2,',
    '27002,"90002","1","Town","","2016","Pier",,,9.99,,,,"",12,35,"No","Yes",0,',
  ],
  2023: [
    `Number,Theme,Subtheme,Year,Set name,Minifigs,Pieces,RRP (GBP),RRP (USD),Notes,Qty owned,Qty owned new,Qty owned used,Wanted,Qty wanted,Priority,${FLAGS},Value new (USD),Launch date,Exit date`,
    '"90001-1","Town","",2016,"Mill",4,850,59.99,69.99,"",2,1,1,,0,0,Yes,,,80.0000,"01/01/2016","01/02/2018"',
    '"90002-1","Town","",2016,"Pier",,,9.99,,"",0,0,0,Yes,1,1,,,,,"01/01/2016","01/07/2027"',
    '"90003-1","Town","",2016,"Barn",,,9.99,,"",0,0,0,,0,0,,,,,"",""',
  ],
  2026: [
    "SetID,Number,Variant,YearFrom,Theme,Subtheme,SetName,USRetailPrice,USDateAdded,USDateRemoved,Pieces,MinifigNumbers,USItemNumber,OwnCount,WantCount,BrickLinkSoldPriceNew,LaunchDate,ExitDate,Own,Want,QtyOwned,QtyOwnedNew,QtyWanted,WantedPriority,,Flag2,UserNotes",
    '"27001","90001","1","2016","Town","","Mill","69.99","03/01/2016 00:00:00","04/04/2026 00:00:00","850","cty1","6100001","1692","352","80.0000","","","X","","2","1","0","","X","",""',
    '"27002","90002","1","2016","Town","","Pier","9.99","","04/04/2026 00:00:00","","","","12","35","","","01/07/2027 00:00:00","","X","0","0","1","1","","",""',
  ],
};

test.each([
  [2017, []],
  [2020, [{ setNumber: "90002", name: "Pier", targetPrice: null, retireDate: null }]],
  [2023, [{ setNumber: "90002", priority: 2, retireDate: "2027-07-01" }]],
  [2026, [{ setNumber: "90002", priority: 2, retireDate: "2027-07-01" }]],
])(
  "Brickset's layout of %i needs no choice, and its list prices are not taken as paid",
  async (year, wishlist) => {
    const mill = { brandId: "lego", setNumber: "90001", name: "Mill", pieces: 850, quantity: 2 };
    expect((await read(BRICKSET[year].join("\n"))).layout.source).toBe("Brickset");
    expect(await plan(BRICKSET[year])).toMatchObject({
      owned: [{ ...mill, price: null, purchaseDate: null, notes: "" }],
      wishlist,
      errors: [],
      obstacle: undefined,
    });
  },
);

test("a set that is neither owned nor wanted is skipped, and is no error", async () => {
  expect(await plan(BRICKSET[2023])).toMatchObject({
    added: 2,
    skipped: 1,
    notices: ["1 row skipped: neither owned nor wanted."],
  });
});

test("variants are different sets, an unknown name is empty, and a set can be owned and wanted", async () => {
  const { owned, wishlist } = await plan([
    BRICKSET[2020][0],
    '1,"383","1","Town","","1973","Truck",,65,,,,,"",1,1,"Yes","No",1,',
    '2,"383","2","Castle","","1979","{?}",,211,,,,,"",1,1,"Yes","Yes",1,',
  ]);
  expect(owned).toMatchObject([{ setNumber: "383" }, { setNumber: "383-2", name: "" }]);
  expect(each(wishlist, "setNumber")).toEqual(["383-2"]);
});

test.each(["Inventory Ver", "Inventory ID"])(
  "Rebrickable's list that ends in %s is LEGO, and repeats are copies",
  async (last) => {
    const { owned, notices } = await plan([
      `Set Number,Quantity,Includes Spares,${last}`,
      "90001-1,1,True,1",
      "90001-1,1,True,1",
      "700.C.2-1,3,False,2",
    ]);
    expect(each(owned, "setNumber")).toEqual(["90001", "90001", "700--C--2"]);
    expect(owned[2]).toMatchObject({ brandId: "lego", quantity: 3, name: "", pieces: 0 });
    expect(notices).toEqual(["1 row with “_” or “.” in the set number: written as “--”."]);
  },
);

test("BrickEconomy's list of sets counts copies under Owned", async () => {
  const lines = [
    "Number,Theme,Subtheme,Year,Name,Owned,Wanted,Retail",
    "90001-1,Town,,2016,Mill,2,0,$69.99",
    "90002-1,Town,,2016,Pier,0,1,$9.99",
  ];
  expect(await plan(lines)).toMatchObject({
    owned: [{ brandId: "lego", setNumber: "90001", quantity: 2, price: null }],
    wishlist: [{ setNumber: "90002", targetPrice: null }],
  });
});

test("BrickEconomy's list of copies has the price paid", async () => {
  const { owned } = await plan([
    "Number,Theme,Subtheme,Year,SetName,Retail,Paid,Value,Condition,Date,Notes",
    "90001-1,Town,,2016,Mill,€69.99,€40.08,€90.00,UsedAsNew,23/07/2025,No box",
  ]);
  expect(owned).toMatchObject([
    { price: "40.08", currency: "EUR", purchaseDate: "2025-07-23", notes: "No box" },
  ]);
});
