import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Input } from "../Input";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      frameStyle={styles.frame}
      leading={<Icon icon={Search} color="secondaryText" />}
      trailing={
        value !== "" && (
          <IconButton icon={X} label={t("common.clear")} isPlain onPress={() => onChange("")} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.button, backgroundColor: colors.card, paddingRight: 4 },
}));
