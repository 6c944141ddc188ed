import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { listOperatorsContract } from "@tamani/domain";
import { listOperators } from "./listOperators";

test("lists the enabled operators of every country", async () => {
  const { context } = await createPurchaseHarness();
  const response = listOperatorsContract.response.parse(await listOperators(context));
  expect(response.operatorsByCountry).toMatchObject({ CI: ["mtn", "orange"], SN: [] });
});
