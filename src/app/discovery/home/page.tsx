import type { City } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { CityPicker, CityPickerSheet } from "@/components/CityPicker";
import { EventCardSkeleton } from "@/components/EventCard";
import { HeroSkeleton } from "@/components/Hero";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useLocation } from "@/lib/discovery/location";
import {
  useNearestCitySelection,
  useSelectCity,
  useSelectedCity,
} from "@/lib/discovery/selectedCity";
import { EventFeed } from "./EventFeed";
import { HomeHeader } from "./HomeHeader";
import { LocationOption } from "./LocationOption";
import { getLocationProblem } from "./locationProblem";
import { LocationPrompt } from "./LocationPrompt";

export function HomePage() {
  const { t } = useTranslation();
  const city = useSelectedCity();
  const location = useLocation();
  const selectCity = useSelectCity();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useNearestCitySelection();

  const openPicker = () => setIsPickerOpen(true);
  const closePicker = () => setIsPickerOpen(false);
  const pickCity = ({ id }: City) => selectCity({ cityId: id, source: "picker" });

  function renderContent() {
    if (city) return <EventFeed key={city.id} cityId={city.id} onChangeCity={openPicker} />;
    if (location?.status === "undetermined")
      return (
        <EventFeed
          cityId={null}
          prompt={<LocationPrompt onChooseCity={openPicker} />}
          onChangeCity={openPicker}
        />
      );
    // In the page rather than in a sheet, which would cover the tabs and a deep-linked screen.
    if (getLocationProblem(location))
      return (
        <ScrollContent>
          <Card title={t("discovery.city.title")}>
            <CityPicker selectedCityId={null} onSelect={pickCity}>
              <LocationOption isProblemShown />
            </CityPicker>
          </Card>
        </ScrollContent>
      );
    return (
      <ScrollContent>
        <HeroSkeleton />
        <EventCardSkeleton />
      </ScrollContent>
    );
  }

  return (
    <Screen header={<HomeHeader city={city} onChangeCity={openPicker} />}>
      {renderContent()}
      <CityPickerSheet
        isOpen={isPickerOpen}
        selectedCityId={city?.id ?? null}
        onSelect={pickCity}
        onClose={closePicker}
      >
        <LocationOption onLocated={closePicker} />
      </CityPickerSheet>
    </Screen>
  );
}
