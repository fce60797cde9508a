import InfinityIcon from 'lucide-react-native/icons/infinity';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppError } from '../../core/errors';
import { opposite, type Direction } from '../../core/time';
import { errorText, formatDuration, formatPosition } from '../../i18n/format';
import { startBoomerang, startMute } from '../../jobs/video/deriveVideo';
import type { Uri } from '../../platform/files/types';
import { getTake } from '../../takes/store';
import { directionOf, type Take } from '../../takes/take';
import { LayoutDirection } from '../../ui/LayoutDirection';
import { Notice } from '../../ui/Notice';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { ResultFrame } from '../take-actions/ResultFrame';
import { TakeLinks } from '../take-actions/TakeLinks';
import { Transport } from '../take-actions/Transport';
import { useAutoplay } from '../take-actions/useAutoplay';
import { useOpenTake } from '../take-actions/useOpenTake';
import { useTakeActions } from '../take-actions/useTakeActions';
import { ClipStage } from './ClipStage';
import { ClipView } from './ClipView';
import { useClipControl, type ClipControl } from './useClipControl';

const SIDES: Direction[] = ['original', 'reversed'];

const halfOf = (take: Take, side: Direction) =>
  directionOf(take) === side ? take : getTake(take.sourceId);

function Scrubber({
  control,
  durationMs,
  side,
}: {
  control: ClipControl;
  durationMs: number;
  side: Direction;
}) {
  const { t } = useTranslation();
  const positionMs = useSyncExternalStore(control.position.subscribe, control.position.get);
  const position = formatPosition(positionMs);
  return (
    <LayoutDirection dir="ltr">
      <Slider
        testID="video-position"
        label={t('actions.position')}
        value={positionMs / 1000}
        valueText={t('actions.positionValue', { position, duration: formatDuration(durationMs) })}
        min={0}
        max={durationMs / 1000}
        step={0.5}
        precision={0.01}
        color={useTheme()[side].vivid}
        onChange={(seconds) => control.seek(seconds * 1000)}
      />
      <Text testID="position" variant="caption" muted centered>
        {`${position} / ${formatPosition(durationMs)}`}
      </Text>
    </LayoutDirection>
  );
}

export function VideoResultScreen({ route }: ScreenProps<'VideoResult'>) {
  const { t } = useTranslation();
  const { takeId, autoplay = false } = route.params;
  const open = useOpenTake(takeId);
  const actions = useTakeActions();
  const { take, whenSaved } = open;
  const preview = open.preview?.type === 'video' ? open.preview : null;
  const { control, isPlaying } = useClipControl();
  const [chosenSide, setSide] = useState<Direction | null>(null);
  const [errors, setErrors] = useState<Partial<Record<Uri, AppError>>>({});

  const uris: Record<Direction, Uri | undefined> = take
    ? { original: halfOf(take, 'original')?.fileUri, reversed: halfOf(take, 'reversed')?.fileUri }
    : { original: preview?.originalUri, reversed: preview?.reversedUri };
  const side = chosenSide && uris[chosenSide] ? chosenSide : take ? directionOf(take) : 'reversed';
  const durationMs = take?.durationMs ?? preview?.durationMs ?? 0;
  const error = errors[uris[side] ?? ''];
  const tools = { takeId, open, actions };
  useAutoplay(autoplay && Boolean(uris[side]), () => control.play(durationMs));
  if (!uris[side]) return <ResultFrame {...tools} />;

  function toggle() {
    setSide(opposite(side));
    control.seek(Math.max(0, durationMs - control.position.get()));
  }
  const moreActions = [
    {
      testID: 'boomerang',
      label: t('video.boomerang'),
      icon: InfinityIcon,
      // A boomerang may be twice the length that a clip may be.
      disabled: take?.isStandalone,
      onPress: whenSaved((saved) =>
        actions.announceSaved(startBoomerang(halfOf(saved, 'original') ?? saved)),
      ),
    },
    {
      testID: 'mute',
      label: t('video.mute'),
      icon: VolumeX,
      disabled: !uris.reversed,
      onPress: whenSaved((saved) =>
        actions.announceSaved(startMute(halfOf(saved, 'reversed') ?? saved)),
      ),
    },
  ];
  return (
    <ResultFrame
      {...tools}
      testID="video-screen"
      heard={{ direction: side }}
      moreActions={moreActions}
    >
      {error && (
        <Notice
          message={error.code === 'PLAYBACK_FAILED' ? t('video.cannotPlay') : errorText(error)}
        />
      )}
      {take && <TakeLinks take={take} />}
      <ClipStage>
        {SIDES.map((each) => {
          // While the job runs, a second decoder would take memory and time from it.
          const uri = take || each === side ? uris[each] : undefined;
          const onError = (failure: AppError) =>
            uri && setErrors((known) => ({ ...known, [uri]: failure }));
          return (
            uri && (
              <ClipView
                key={uri}
                {...{ uri, control, onError }}
                isActive={each === side}
                endMs={durationMs}
              />
            )
          );
        })}
      </ClipStage>
      <Scrubber control={control} durationMs={durationMs} side={side} />
      <Transport
        isPlaying={isPlaying}
        direction={side}
        onPlayPause={() => (isPlaying ? control.pause() : control.play(durationMs))}
        onToggle={uris[opposite(side)] ? toggle : undefined}
      />
    </ResultFrame>
  );
}
