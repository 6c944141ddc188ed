import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { DomainError } from "@tamani/domain";
import { GoogleAuthProvider } from "firebase/auth";
import type { CredentialService } from ".";

export interface GoogleClientIds {
  /** The audience of the ID token. Android returns no token without it. */
  webClientId: string;
  iosClientId: string;
}

export function createGoogleCredentialService(clientIds: GoogleClientIds): CredentialService {
  return {
    isAvailable: async () => true,

    async requestCredential() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true }).catch(
        (cause: unknown) => {
          throw new DomainError("PLAY_SERVICES_MISSING", {}, { cause });
        },
      );
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      // Firebase holds the session. If Google kept one, the phone's next user would get no chooser.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      if (!idToken) throw new Error("Google returned no idToken; check webClientId");
      return {
        credential: GoogleAuthProvider.credential(idToken),
        displayName: user.name,
        authorizationCode: null,
      };
    },
  };
}
