import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../Notice.tsx';
import { Text } from '../Text.tsx';
import type { FormControl } from './form.ts';

function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="note" color="danger" weight="500">
      {message}
    </Text>
  );
}

/** Why the last save failed, where no one field is at fault. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: FormControl<Values>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  useAnnouncement(message);
  return message ? <Notice tone="danger" icon="alert-circle" message={message} /> : null;
}
