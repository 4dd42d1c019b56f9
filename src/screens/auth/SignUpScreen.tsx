import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { StepLayout } from '@/components/auth/StepLayout';
import { FooterAction } from '@/components/auth/FooterAction';
import { FormField } from '@/components/auth/FormField';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useSignUp } from '@/hooks/auth/useSignIn';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { getErrorMessage } from '@/services/api/errorMessages';
import { signUpSchema } from '@/utils/accounts/accountSchemas';

export function SignUpScreen({ route, navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { mutate: signUp, isPending, error } = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    resolver: joiResolver(signUpSchema),
  });

  const submitForm = handleSubmit((values) => {
    if (!isPending) {
      signUp(values);
    }
  });

  return (
    <StepLayout
      title="Create an account"
      description="Chat with your team and hand off work."
      onBack={navigation.goBack}
    >
      <FormField
        autoFocus
        control={control}
        name="displayName"
        kind="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        kind="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button label="Create account" size="large" isLoading={isPending} onPress={submitForm} />
      <FooterAction text="Already have an account?" label="Sign in" onPress={navigation.goBack} />
    </StepLayout>
  );
}
