import type { PushPermission } from "@/services/push";
import { createFakePushService } from "../../dev/standIns/push";

/** The dev fake. It has no token until a test gives it one, so other tests see no token write. */
export function createPushDouble(permission: PushPermission = "granted") {
  const fake = createFakePushService();
  fake.state.permission = permission;
  return {
    ...fake,
    register: jest.fn(async (): Promise<string | null> => null),
    requestPermission: jest.fn(fake.requestPermission),
  };
}
