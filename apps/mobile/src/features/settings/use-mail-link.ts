import { useSignedIn } from '../../services/signed-in.ts';
import { toast } from '../../ui/toast.tsx';

/** The one link both confirms the address and stands in for a forgotten password. */
export function useMailLink(): () => Promise<void> {
  const { api, user } = useSignedIn();
  return async () => {
    await api.post('/auth/magic-link', { email: user.email });
    toast('Enviamos um link para o seu e-mail. Abra neste celular.');
  };
}
