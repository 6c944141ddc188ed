import { useState } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from "react-native";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Input } from "@/components/Input";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Stack";
import { THEMES } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { TEST_LOGINS } from "../testLogins";

export interface ChosenAccount {
  email: string;
  displayName: string | null;
}

interface AccountChooserProps {
  title: string;
  /** Receives null when the prompt is dismissed. */
  onChoose: (account: ChosenAccount | null) => void;
  onRefuse: () => void;
}

/** Rendered outside the app's providers, so it uses only components that need none. */
export function AccountChooser({ title, onChoose, onRefuse }: AccountChooserProps) {
  const [emailInput, setEmailInput] = useState("");
  const email = emailInput.trim().toLowerCase();
  return (
    <Modal transparent onRequestClose={() => onChoose(null)}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card title={title}>
            <Card isFlush>
              {Object.values(TEST_LOGINS).map((login) => (
                <ListRow
                  key={login.id}
                  title={login.displayName}
                  subtitle={`${login.role} · ${login.email}`}
                  onPress={() => onChoose(login)}
                />
              ))}
            </Card>
            <Input
              label="Test e-mail"
              placeholder="Any other e-mail"
              inputMode="email"
              autoCapitalize="none"
              value={emailInput}
              onChangeText={setEmailInput}
            />
            <Button
              label="Use this e-mail"
              isDisabled={!z.email().safeParse(email).success}
              onPress={() => onChoose({ email, displayName: null })}
            />
            <Row justify="space-between">
              <Button variant="destructiveLink" label="Refuse" onPress={onRefuse} />
              <Button variant="link" label="Dismiss" onPress={() => onChoose(null)} />
            </Row>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: THEMES.light.colors.backdrop },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
});
