import type { DateTimePickerService } from "@/services/dateTimePicker";

export const browserDateTimePicker: DateTimePickerService = {};
