import type { WorkspaceErrorCode } from "@tamani/domain";

export const workspace = {
  export: {
    running: "Export en cours",
    preparing: "Préparation du fichier…",
    progress: "{{rowCount, integer}} sur {{totalRowCount, integer}}",
    failed: "Export interrompu",
    resume: "Reprendre l’export",
  },
  sales: {
    previousWeek: "Semaine précédente",
    nextWeek: "Semaine suivante",
    byOperator: "Recettes par opérateur",
    statement: "Relevé",
    gross: "Ventes brutes",
    refunds: "Remboursements",
    net: "Net",
    payout: "Vos recettes vous sont versées après la fin, en dehors de l’application.",
  },
};

export const workspaceErrors: Record<WorkspaceErrorCode, string> = {};
