import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { useContentPadding } from '../components/ScrollBody';
import { Column, layoutStyles } from '../components/Stack';
import type { Action } from '../hooks/useAction';

/** Leaves room for the field's error and the button below it. */
const KEYBOARD_CLEARANCE = 110;

/** A ScrollBody that keeps the focused field above the keyboard. */
export function FormBody({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>): ReactNode {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      {header}
      <Column gap="lg" style={[layoutStyles.readable, padding]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

/** A form's main button, below the error of its last attempt. */
export function SubmitButton({ label, action }: { label: string; action: Action<[]> }): ReactNode {
  return (
    <>
      <ErrorBanner message={action.errorText} />
      <Button label={label} isBusy={action.isRunning} onPress={action.run} />
    </>
  );
}
