import type { Progress } from '@foiquanto/contracts/rewards';
import { levelShare } from '@foiquanto/domain/rewards';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScoreTile } from '../../ui/ScoreTile.tsx';
import { formatXp } from './format-xp.ts';

export function LevelTile({ progress: { level, xp } }: { progress: Progress }): ReactNode {
  return (
    <ScoreTile
      label="Conquistas"
      value={`Nível ${level}`}
      note={formatXp(xp)}
      share={levelShare(xp)}
      onPress={() => router.navigate('/rewards')}
    />
  );
}
