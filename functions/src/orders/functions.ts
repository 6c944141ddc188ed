import {
  createOrderContract,
  getReceiptContract,
  listOrdersContract,
  refreshOrderContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { createOrder } from "./createOrder";
import { expireOrders } from "./expireOrders";
import { getReceipt, listOrders } from "./readOrders";
import { refreshOrder } from "./refreshOrder";

export function createOrderFunctions(triggers: Triggers) {
  return {
    createOrder: triggers.createCallable(createOrderContract, createOrder),
    refreshOrder: triggers.createCallable(refreshOrderContract, refreshOrder),
    listOrders: triggers.createCallable(listOrdersContract, listOrders),
    getReceipt: triggers.createCallable(getReceiptContract, getReceipt),
    expireOrders: triggers.createJob("every 1 minutes", expireOrders),
  };
}
