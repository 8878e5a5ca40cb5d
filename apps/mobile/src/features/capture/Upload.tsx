import { UPLOAD_FIELD } from '@foiquanto/contracts/capture';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { z } from 'zod';
import { messageOf } from '../../services/api-error.ts';
import type { MediaFile } from '../../services/media.ts';
import { useOnline } from '../../services/online.ts';
import { useApi } from '../../services/signed-in.ts';
import { Column } from '../../ui/Layout.tsx';
import { EmptyState, OfflineState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { space, useColors } from '../../ui/theme.ts';

function Progress({ label }: { label: string }): ReactNode {
  return (
    <Column gap="l" accessible aria-busy aria-live="polite" style={styles.progress}>
      <ActivityIndicator size="large" color={useColors().brandText} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {label}
        </Text>
        <Text color="inkMuted" align="center">
          Leva alguns segundos.
        </Text>
      </Column>
    </Column>
  );
}

interface UploadProps<Reply> {
  path: string;
  schema: z.ZodType<Reply>;
  progressLabel: string;
  onReply: (reply: Reply) => void;
  onClose: () => void;
  /** The camera or recorder, shown until it hands over a file and again after a failure. */
  children: (send: (file: MediaFile) => void) => ReactNode;
}

/** The body of a sheet that makes a file and has the server read it. */
export function Upload<Reply>({
  path,
  schema,
  progressLabel,
  onReply,
  onClose,
  children,
}: UploadProps<Reply>): ReactNode {
  const api = useApi();
  const online = useOnline();
  const upload = useMutation({
    mutationFn(file: MediaFile) {
      const form = new FormData();
      form.append(UPLOAD_FIELD, file);
      return api.post(path, form, schema).finally(() => file.delete());
    },
  });

  function send(file: MediaFile): void {
    // Given here, the callback is dropped if the user has closed the sheet in the meantime.
    upload.mutate(file, {
      onSuccess(reply) {
        onClose();
        onReply(reply);
      },
    });
  }

  const typeInstead = { label: 'Digitar', onPress: onClose };
  if (upload.isPending || upload.isSuccess) return <Progress label={progressLabel} />;
  if (!online) return <OfflineState link={typeInstead} />;
  if (upload.isIdle) return children(send);
  return (
    <EmptyState
      icon="alert-circle"
      look="danger"
      title="Não deu certo"
      message={messageOf(upload.error)}
      action={{ label: 'Tentar de novo', onPress: upload.reset }}
      link={typeInstead}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: 2 * space.xxxl },
});
