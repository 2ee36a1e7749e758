import type { User } from '@apiTypes';
import { useRequestEmailCodeMutation } from '@data/api/accountApi';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { type Action, useAction } from '@ui/shared/hooks/useAction';

/** Returns a function that emails a code and then opens the screen that takes it. */
export function useSendCode(): (email: string) => Promise<void> {
  const navigation = useAppNavigation();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  return async email => {
    await requestEmailCode({ email }).unwrap();
    navigation.navigate('EmailCode', { email });
  };
}

export function useConfirmEmail(user: User): Action<[]> {
  const sendCode = useSendCode();
  return useAction(() => sendCode(user.email));
}
