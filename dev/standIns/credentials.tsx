// Stands in for Google's and Apple's prompts. The Auth emulator accepts JSON claims as a token.
import type { Provider } from "@tamani/domain";
import { GoogleAuthProvider, OAuthProvider } from "firebase/auth";
import { useEffect, useState } from "react";
import type { CredentialService, CredentialServices, ProviderSignIn } from "@/services/credentials";
import { AccountChooser, type ChosenAccount } from "./AccountChooser";
import { getProviderSubject } from "./providerSubject";

interface Prompt {
  provider: Provider;
  resolve: (account: ChosenAccount | null) => void;
  reject: (error: Error) => void;
}

let showPrompt: (prompt: Prompt | null) => void;

function createSignIn(provider: Provider, { email, displayName }: ChosenAccount): ProviderSignIn {
  const idToken = JSON.stringify({ sub: getProviderSubject(email), email, email_verified: true });
  const isApple = provider === "apple";
  return {
    credential: isApple
      ? new OAuthProvider("apple.com").credential({ idToken })
      : GoogleAuthProvider.credential(idToken),
    displayName,
    authorizationCode: isApple ? "test-authorization-code" : null,
  };
}

function createService(provider: Provider): CredentialService {
  return {
    isAvailable: async () => true,
    async requestCredential() {
      const account = await new Promise<ChosenAccount | null>((resolve, reject) =>
        showPrompt({ provider, resolve, reject }),
      ).finally(() => showPrompt(null));
      return account && createSignIn(provider, account);
    },
  };
}

export const testCredentials: CredentialServices = {
  google: createService("google"),
  // Apple issued nothing, so there is nothing to revoke.
  apple: { ...createService("apple"), revokeAuthorization: async () => {} },
};

export function CredentialPicker() {
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  useEffect(() => {
    showPrompt = setPrompt;
  }, []);
  return (
    prompt && (
      <AccountChooser
        title={`Test sign-in (${prompt.provider})`}
        onChoose={prompt.resolve}
        onRefuse={() => prompt.reject(new Error("The provider refused the sign-in"))}
      />
    )
  );
}
