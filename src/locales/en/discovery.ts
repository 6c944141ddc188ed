import type * as french from "../fr/discovery";

export const discovery: typeof french.discovery = {};
