import { joiResolver } from '@hookform/resolvers/joi';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Notice } from '@/components/app/Notice';
import { FooterAction } from '@/components/auth/FooterAction';
import { FormField } from '@/components/auth/FormField';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { InlineError } from '@/components/ui/InlineError';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMagicLinkRequest, usePasswordSignIn } from '@/hooks/auth/useSignIn';
import { useDeviceSettings } from '@/hooks/session/useDeviceSettings';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { failureMessages, getErrorMessage } from '@/services/api/errorMessages';
import { signInSchema } from '@/utils/accounts/accountSchemas';
import { normalizeEmail } from '@/utils/text/emails';

import { useStyles } from './SignInScreen.styles';

const notesByReason = {
  expired: failureMessages.unauthenticated,
  deleted: 'Your account was deleted.',
};

export function SignInScreen({ route, navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const { reason } = route.params;
  const settings = useDeviceSettings();
  const signIn = usePasswordSignIn();
  const linkRequest = useMagicLinkRequest();
  const { control, handleSubmit, getValues, setFocus, trigger, clearErrors } = useForm({
    defaultValues: { email: reason?.type === 'expired' ? reason.email : '', password: '' },
    resolver: joiResolver(signInSchema),
  });
  const error = signIn.error ?? linkRequest.error;

  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) {
      linkRequest.reset();
      signIn.mutate(values);
    }
  });

  async function requestLink(isResettingPassword: boolean): Promise<void> {
    signIn.reset();
    clearErrors('password');
    if (linkRequest.isPending || !(await trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = normalizeEmail(getValues('email'));
    settings.setState({ isResettingPassword });
    linkRequest.mutate(email, { onSuccess: () => navigation.navigate('CheckEmail', { email }) });
  }

  return (
    <Screen>
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={styles.form}>
          <View style={styles.brand}>
            <Logo />
            <Text role="heading" variant="display" style={styles.name}>
              Baton
            </Text>
            <Text color="textSecondary" align="center">
              Talk it over. Hand it off. Get it done.
            </Text>
          </View>
          {reason && <Notice message={notesByReason[reason.type]} />}
          <FormField
            control={control}
            name="email"
            kind="email"
            enterKeyHint="next"
            onChange={() => clearErrors('email')}
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            control={control}
            name="password"
            kind="currentPassword"
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            label="Forgot password?"
            variant="text"
            onPress={() => requestLink(true)}
            style={styles.forgotPassword}
          />
          <InlineError message={error && getErrorMessage(error)} />
          <Button label="Sign in" size="large" isLoading={signIn.isPending} onPress={submitForm} />
          <Button
            label="Email me a sign-in link"
            variant="secondary"
            size="large"
            icon={WandSparkles}
            isLoading={linkRequest.isPending}
            onPress={() => requestLink(false)}
          />
        </View>
        <FooterAction
          text="New here?"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
      </FormScrollView>
    </Screen>
  );
}
