export interface TestLogin {
  /** The Firebase user id, and the subject of the fake provider token. */
  id: string;
  displayName: string;
  email: string;
  role: string;
}

export const TEST_LOGINS = {
  member: { id: "awa", displayName: "Awa Koné", email: "awa@example.com", role: "Member" },
  friend: { id: "moussa", displayName: "Moussa Diop", email: "moussa@example.com", role: "Member" },
  organizer: {
    id: "lagune",
    displayName: "Lagune Productions",
    email: "lagune@example.com",
    role: "Organizer",
  },
  doorStaff: {
    id: "koffi",
    displayName: "Koffi Mensah",
    email: "koffi@example.com",
    role: "Door staff",
  },
} satisfies Record<string, TestLogin>;
