import { Button, type ButtonProps } from '../Button.tsx';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { hideSheet, showSheet } from './open-sheets.ts';

interface Question {
  title: string;
  message: string;
}

interface Answer<Value> extends Pick<ButtonProps, 'label' | 'kind'> {
  value: Value;
}

/** Asks in a sheet, and gives the answer, or null if the user backs out. */
export function ask<Value>(
  { title, message }: Question,
  answers: Answer<Value>[],
): Promise<Value | null> {
  return new Promise((resolve) => {
    function answer(value: Value | null): void {
      hideSheet('question');
      resolve(value);
    }

    showSheet('question', {
      title,
      onClose: () => answer(null),
      children: (
        <>
          <Text color="inkMuted">{message}</Text>
          <Column gap="s">
            {answers.map(({ value, label, kind = 'destructive' }) => (
              <Button key={label} label={label} kind={kind} onPress={() => answer(value)} />
            ))}
            <Button label="Cancelar" kind="secondary" onPress={() => answer(null)} />
          </Column>
        </>
      ),
    });
  });
}

export async function confirm({
  label,
  kind,
  ...question
}: Question & Omit<Answer<true>, 'value'>): Promise<boolean> {
  return (await ask(question, [{ value: true, label, kind }])) ?? false;
}

/** Asks, then deletes. Says whether it did. */
export async function confirmDeletion(
  question: Question,
  remove: () => Promise<unknown>,
): Promise<boolean> {
  const agreed = await confirm({ ...question, label: 'Excluir' });
  if (agreed) await remove();
  return agreed;
}
