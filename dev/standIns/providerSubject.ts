import { TEST_LOGINS } from "../testLogins";

/** The id that the stand-in for Google and Apple gives to the owner of `email`. */
export function getProviderSubject(email: string): string {
  return Object.values(TEST_LOGINS).find((login) => login.email === email)?.id ?? email;
}
