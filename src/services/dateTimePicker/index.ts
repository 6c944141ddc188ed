export type DateTimePickerService = object;
