export interface SeedCompetition {
  id: string;
  name: string;
  description: string;
  /** A file name in artwork/, without its extension. */
  artwork: string;
  eventId: string | null;
  /** Days from today. */
  startDayOffset: number;
  endDayOffset: number;
  /** `portrait` is the number of a file artwork/contestant-N.webp. */
  contestants: { name: string; portrait: number; orderCount: number }[];
}

export const SEED_COMPETITIONS: SeedCompetition[] = [
  {
    id: "voix-d-or",
    name: "Voix d’Or",
    description:
      "Six voix, une seule couronne. Le public départage les finalistes du grand concours de chant, et le trophée sera remis sur la scène des Trophées de la Lagune.",
    artwork: "competition-trophy",
    eventId: "trophees-de-la-lagune",
    startDayOffset: -7,
    endDayOffset: 2,
    contestants: [
      { name: "Aïcha Traoré", portrait: 1, orderCount: 22 },
      { name: "Moussa Diop", portrait: 2, orderCount: 18 },
      { name: "Fanta Camara", portrait: 3, orderCount: 14 },
      { name: "Adjoa Kouassi", portrait: 4, orderCount: 10 },
      { name: "Koffi Mensah", portrait: 5, orderCount: 6 },
      { name: "Nafi Sow", portrait: 6, orderCount: 3 },
    ],
  },
  {
    id: "micro-du-rire",
    name: "Le Micro du rire",
    description:
      "Quatre nouveaux talents de l’humour se disputent la première partie de la prochaine tournée. À vous de choisir.",
    artwork: "show-microphone",
    eventId: null,
    startDayOffset: 5,
    endDayOffset: 15,
    contestants: [
      { name: "Ismaël Bakayoko", portrait: 8, orderCount: 0 },
      { name: "Grâce Ahoua", portrait: 6, orderCount: 0 },
      { name: "Ramata Cissé", portrait: 7, orderCount: 0 },
      { name: "Yannick Gbané", portrait: 5, orderCount: 0 },
    ],
  },
  {
    id: "reine-du-pagne",
    name: "Reine du pagne",
    description:
      "Le prix du public de la création textile, décerné à la styliste qui a le mieux réinventé le pagne tissé.",
    artwork: "exhibition-textile",
    eventId: null,
    startDayOffset: -16,
    endDayOffset: -9,
    contestants: [
      { name: "Mariétou Fall", portrait: 7, orderCount: 12 },
      { name: "Akissi Brou", portrait: 3, orderCount: 9 },
      { name: "Djénéba Sanogo", portrait: 1, orderCount: 5 },
      { name: "Estelle Houngbo", portrait: 4, orderCount: 3 },
    ],
  },
];
