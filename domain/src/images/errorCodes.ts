export type ImageErrorCode = "IMAGE_TOO_LARGE" | "NOT_AN_IMAGE";
