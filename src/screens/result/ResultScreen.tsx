import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pcm } from '../../audio/pcm';
import { errorText } from '../../i18n/format';
import { directionOf } from '../../takes/take';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import type { ScreenProps } from '../routes';
import { ResultFrame } from '../take-actions/ResultFrame';
import { useOpenTake } from '../take-actions/useOpenTake';
import { useTakeActions } from '../take-actions/useTakeActions';
import { usePlayer } from '../usePlayer';
import { useSound } from '../useSound';
import { PlayableResult } from './PlayableResult';

/** Gets the sound, from the job that is saving it or from the take's file, and a player for it. */
export function ResultScreen({ route }: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { takeId, autoplay = false } = route.params;
  const open = useOpenTake(takeId);
  const tools = { takeId, open, actions: useTakeActions() };
  const { take, preview } = open;

  // Kept when the job drops its preview, so that playing goes on through the end of saving.
  const [previewed, setPreviewed] = useState<Pcm>();
  if (preview?.type === 'audio' && !previewed) setPreviewed(preview.original);
  const loaded = useSound(take && !previewed ? takeId : null);
  const pcm = previewed ?? loaded.pcm;
  const { player, error: playerError } = usePlayer(
    pcm,
    take ? directionOf(take) : 'reversed',
    true,
  );
  const error = loaded.error ?? playerError;

  if (pcm && player && !open.isGone)
    return <PlayableResult {...{ ...tools, pcm, player, autoplay }} />;
  return (
    <ResultFrame {...tools}>
      {error && <Notice message={errorText(error)} />}
      {!error && !pcm && take && (
        <Progress testID="opening" label={t('result.opening')} fraction={loaded.fraction ?? 0} />
      )}
    </ResultFrame>
  );
}
