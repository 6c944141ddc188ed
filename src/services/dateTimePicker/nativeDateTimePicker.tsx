import type { DateTimePickerService } from ".";

export const nativeDateTimePicker: DateTimePickerService = {};
