import type { Progress } from '@foiquanto/contracts/rewards';
import { levelShare } from '@foiquanto/domain/rewards';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScoreTile } from '../../ui/ScoreTile.tsx';

export function LevelTile({ progress: { level, xp } }: { progress: Progress }): ReactNode {
  return (
    <ScoreTile
      value={`Nível ${level}`}
      label={`${xp} XP`}
      share={levelShare(xp)}
      onPress={() => router.navigate('/rewards')}
    />
  );
}
