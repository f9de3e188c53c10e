import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Button, Modal, ScrollView, StyleSheet, Text, TextInput } from 'react-native';

import { useConsentState } from './consentRequest';

/** Wraps the app's root, so it is outside the app's providers and uses only core components. */
export function ConsentPage({ children }: PropsWithChildren): ReactElement {
  const { resolveConsent } = useConsentState();
  const [name, setName] = useState('');
  const [email, setEmail] = useState('');

  return (
    <>
      {children}
      {resolveConsent && (
        <Modal onRequestClose={() => resolveConsent(null)}>
          <ScrollView contentContainerStyle={styles.form} keyboardShouldPersistTaps="handled">
            <Text role="heading" style={styles.title}>
              Stand-in for Google
            </Text>
            <Text>Any name and address signs in to the local Auth emulator.</Text>
            <Text>Name</Text>
            <TextInput
              aria-label="Google name"
              style={styles.input}
              value={name}
              onChangeText={setName}
            />
            <Text>Address</Text>
            <TextInput
              aria-label="Google address"
              autoCapitalize="none"
              inputMode="email"
              style={styles.input}
              value={email}
              onChangeText={setEmail}
            />
            <Button
              title="Allow"
              disabled={!email.includes('@')}
              onPress={() => resolveConsent({ name, email })}
            />
            <Button title="Cancel" color="dimgray" onPress={() => resolveConsent(null)} />
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 12, padding: 24, paddingTop: 72 },
  title: { fontSize: 22, fontWeight: 'bold' },
  input: { minHeight: 44, paddingHorizontal: 12, borderWidth: 1, borderRadius: 4, fontSize: 16 },
});
