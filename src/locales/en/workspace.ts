import type * as french from "../fr/workspace";

export const workspace: typeof french.workspace = {
  export: {
    running: "Exporting",
    preparing: "Preparing the file…",
    progress: "{{rowCount, integer}} of {{totalRowCount, integer}}",
    failed: "Export interrupted",
    resume: "Resume export",
  },
  sales: {
    previousWeek: "Previous week",
    nextWeek: "Next week",
    byOperator: "Revenue by operator",
    statement: "Statement",
    gross: "Gross sales",
    refunds: "Refunds",
    net: "Net",
    payout: "Your revenue is paid to you after the end, outside the app.",
  },
};

export const workspaceErrors: typeof french.workspaceErrors = {};
