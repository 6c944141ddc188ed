export function createDateTimePickerDouble() {
  return {};
}
