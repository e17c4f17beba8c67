import { login, NO_ACCOUNT } from '@studio/core/auth/api';
import { serverAddress } from '@studio/core/auth/serverAddress';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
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
import { loadLastServer, saveLastServer } from '../../services/lastServer';
import { layout, radius, size, space } from '../../theme/metrics';

const schema = login.body.extend({
  server: serverAddress({ allowHttp: __DEV__ || FIXED_SERVER !== undefined }),
});

export function SignInPage(): ReactElement | null {
  const [server, setServer] = useState(FIXED_SERVER);
  useEffect(() => {
    if (FIXED_SERVER === undefined) void loadLastServer().then(setServer);
  }, []);
  return server === undefined ? null : <SignInForm knownServer={server} />;
}

function SignInForm({ knownServer }: { knownServer: string }): ReactElement {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.session.notice);
  const form = useForm({
    initial: { server: knownServer, email: '', password: '' },
    schema,
    async onSubmit({ server, ...credentials }) {
      await dispatch(signIn(server, credentials));
      if (FIXED_SERVER === undefined) await saveLastServer(server);
    },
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
              {FIXED_SERVER === undefined && (
                <Field
                  label="Server"
                  placeholder="studio.example.com"
                  inputMode="url"
                  autoCapitalize="none"
                  autoCorrect={false}
                  {...form.bind('server')}
                />
              )}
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
