import type { UserChanges } from '@foiquanto/contracts/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSignedIn } from '../../services/signed-in.ts';
import { showFailure } from '../../ui/action.ts';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { OptionSheet } from '../../ui/sheets/OptionSheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { ToggleRow } from '../../ui/ToggleRow.tsx';
import { NotificationPermission } from '../notifications/NotificationPermission.tsx';

const HOURS = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: `${hour}h` }));

const TIME_ZONES = [
  { value: 'America/Sao_Paulo', label: 'Brasília', note: 'A maior parte do país' },
  { value: 'America/Manaus', label: 'Manaus', note: '1 hora a menos: AM, MS, MT, RO e RR' },
  { value: 'America/Rio_Branco', label: 'Rio Branco', note: '2 horas a menos: AC e oeste do AM' },
  { value: 'America/Noronha', label: 'Noronha', note: '1 hora a mais' },
];

export function NoticeSettings(): ReactNode {
  const { api, user, refresh } = useSignedIn();
  const hourSheet = useSheet();
  const zoneSheet = useSheet();
  const {
    mutate: save,
    isPending,
    variables,
  } = useMutation({
    mutationFn: (changes: UserChanges) => api.patch('/me', changes).then(refresh),
    onError: showFailure,
  });

  // A change shows at once, and goes back if it could not be saved.
  const shown = isPending ? { ...user, ...variables } : user;
  const zone = TIME_ZONES.find(({ value }) => value === shown.timezone);

  return (
    <Section
      title="Avisos"
      footnote="Valem para o celular e o WhatsApp. No app, o resumo e os alertas aparecem sempre."
    >
      <NotificationPermission />
      <Group>
        <ToggleRow
          icon="warning"
          title="Alertas"
          note="Orçamentos, metas e bancos"
          value={shown.alertsEnabled}
          onChange={(alertsEnabled) => save({ alertsEnabled })}
        />
        <ToggleRow
          icon="sunny"
          title="Resumo diário"
          note="Como foi o dia de ontem"
          value={shown.summaryEnabled}
          onChange={(summaryEnabled) => save({ summaryEnabled })}
        />
        <Row
          icon="time"
          title="Horário do resumo"
          value={HOURS[shown.summaryHour]?.label}
          onPress={hourSheet.open}
        />
        <Row
          icon="globe"
          title="Fuso horário"
          value={zone?.label ?? shown.timezone}
          onPress={zoneSheet.open}
        />
      </Group>
      <OptionSheet
        {...hourSheet.props}
        title="Horário do resumo"
        options={HOURS}
        value={shown.summaryHour}
        onPick={(summaryHour) => save({ summaryHour })}
      />
      <OptionSheet
        {...zoneSheet.props}
        title="Fuso horário"
        options={TIME_ZONES}
        value={shown.timezone}
        onPick={(timezone) => save({ timezone })}
      />
    </Section>
  );
}
