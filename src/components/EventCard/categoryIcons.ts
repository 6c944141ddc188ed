import type { Category } from "@tamani/domain";
import type { LucideIcon } from "lucide-react-native";
import Crown from "lucide-react-native/icons/crown";
import Drama from "lucide-react-native/icons/drama";
import Music from "lucide-react-native/icons/music";
import Palette from "lucide-react-native/icons/palette";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Sparkles from "lucide-react-native/icons/sparkles";
import Tent from "lucide-react-native/icons/tent";

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  concert: Music,
  party: PartyPopper,
  exhibition: Palette,
  festival: Tent,
  show: Drama,
  ceremony: Crown,
  other: Sparkles,
};
