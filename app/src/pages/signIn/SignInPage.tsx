import { login, NO_ACCOUNT } from '@studio/core/auth/api';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { IconWell } from '../../components/IconWell';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { FIXED_SERVER } from '../../infrastructure/fixedServer';
import { signIn } from '../../redux/session/actions';
import { layout, radius, size, space } from '../../theme/metrics';

const schema = login.body.extend({ server: z.string() });

export function SignInPage(): ReactElement {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.session.notice);
  const form = useForm({
    initial: { server: FIXED_SERVER ?? '', email: '', password: '' },
    schema,
    onSubmit: ({ server, ...credentials }) => dispatch(signIn(server, credentials)),
  });
  const refused = form.problem?.code === 'invalid_credentials';
  const message = refused ? 'Wrong email or password' : (form.problem?.message ?? notice);

  return (
    <View style={layout.fill}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
          <SafeAreaView style={styles.column}>
            <IconWell icon={Car} side={64} />
            <View>
              <Txt kind="title" role="heading">
                Detailing Studio
              </Txt>
              <Txt kind="secondary">Sign in to see today’s cars.</Txt>
            </View>
            <Card style={styles.card}>
              <Field
                label="Email"
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="username"
                {...form.bind('email')}
              />
              <Field
                label="Password"
                secureTextEntry
                autoCapitalize="none"
                autoComplete="current-password"
                onSubmitEditing={form.submit}
                {...form.bind('password')}
              />
              {message ? (
                <Notice tone="danger" title={message} text={refused ? NO_ACCOUNT : undefined} />
              ) : null}
              <Button label="Sign in" icon={ArrowRight} busy={form.busy} onPress={form.submit} />
            </Card>
            {!refused && (
              <Txt kind="secondary" centred>
                {NO_ACCOUNT}
              </Txt>
            )}
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  column: { width: '100%', maxWidth: size.form, alignSelf: 'center', gap: 18 },
  card: { borderRadius: radius.panel, padding: 18 },
});
