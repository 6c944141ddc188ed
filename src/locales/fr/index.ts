import type { ErrorCode } from "@tamani/domain";
import { account, accountErrors } from "./account";
import { accountDeletion, accountDeletionErrors } from "./accountDeletion";
import { checkout, checkoutErrors } from "./checkout";
import { common, commonErrors } from "./common";
import { competitionEditing, competitionEditingErrors } from "./competitionEditing";
import { discovery } from "./discovery";
import { door, doorErrors } from "./door";
import { eventEditing, eventEditingErrors } from "./eventEditing";
import { history } from "./history";
import { map } from "./map";
import { notifications } from "./notifications";
import { payment } from "./payment";
import { transfers, transfersErrors } from "./transfers";
import { voting, votingErrors } from "./voting";
import { wallet, walletErrors } from "./wallet";
import { workspace, workspaceErrors } from "./workspace";

export const fr = {
  account,
  accountDeletion,
  checkout,
  common,
  competitionEditing,
  discovery,
  door,
  eventEditing,
  history,
  map,
  notifications,
  payment,
  transfers,
  voting,
  wallet,
  workspace,
  errors: {
    ...accountErrors,
    ...accountDeletionErrors,
    ...checkoutErrors,
    ...commonErrors,
    ...competitionEditingErrors,
    ...doorErrors,
    ...eventEditingErrors,
    ...transfersErrors,
    ...votingErrors,
    ...walletErrors,
    ...workspaceErrors,
  } satisfies Record<ErrorCode, string>,
};
