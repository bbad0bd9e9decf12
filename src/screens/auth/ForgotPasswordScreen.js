import { useState } from 'react';
import { ResetCodeStep } from './components/ResetCodeStep';
import { ResetRequestStep } from './components/ResetRequestStep';

export function ForgotPasswordScreen({ route }) {
  const [email, setEmail] = useState(route.params.email ?? '');
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  function showCodeStep(requestedEmail) {
    setEmail(requestedEmail);
    setIsCodeRequested(true);
  }

  return isCodeRequested ? (
    <ResetCodeStep email={email} onBack={() => setIsCodeRequested(false)} />
  ) : (
    <ResetRequestStep initialEmail={email} onRequested={showCodeStep} />
  );
}
