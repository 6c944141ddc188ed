import type { ListedEvent } from "@tamani/domain";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useFavorite } from "@/lib/favorites/favorites";
import { IconButton } from "../IconButton";

interface FavoriteButtonProps {
  event: ListedEvent;
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ event, ...props }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(event);
  return (
    <IconButton
      icon={Heart}
      label={t(`discovery.favorites.${isFavorite ? "remove" : "add"}`, { title: event.title })}
      color={isFavorite ? "favorite" : "text"}
      isFilled={isFavorite}
      onPress={toggleFavorite}
      {...props}
    />
  );
}
